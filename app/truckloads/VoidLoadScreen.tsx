import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { z } from 'zod'

import type { ScreenProps } from '@/app/navigation/routes'
import { AS_USER_EDIT } from '@/components/form/createResolver'
import { noteSchema } from '@/components/form/fieldSchemas'
import { FormScreen } from '@/components/form/FormScreen'
import { TextField } from '@/components/form/TextField'
import { LoadSummaryCard } from '@/components/truckloads/LoadSummaryCard'
import { VoidEffect } from '@/components/truckloads/VoidEffect'
import { Card } from '@/components/ui/Card'
import { Chip, CHIP_HIT_SLOP } from '@/components/ui/Chip'
import { Spacing } from '@/constants/layout'
import type { Change } from '@/domain/mutations/types'
import { useChangePreview } from '@/hooks/useChangePreview'
import { useFarm } from '@/hooks/useFarm'
import { useFormSave } from '@/hooks/useFormSave'
import { useFormValues } from '@/hooks/useFormValues'
import { submitChanges } from '@/store/changes'

const COMMON_REASONS = ['Logged twice', 'Wrong bin', 'Wrong grain', 'Never hauled']

const schema = z.object({ voidReason: noteSchema.min(1, 'Give a reason') })

export function VoidLoadScreen({ route }: ScreenProps<'VoidLoad'>): ReactNode {
  const { farmId, load } = route.params
  const { farm } = useFarm()

  function createChanges(body: z.output<typeof schema>): Change[] {
    return [{ type: 'voidLoad', load, body }]
  }

  const form = useForm({ resolver: zodResolver(schema), defaultValues: { voidReason: '' } })
  const values = useFormValues(form)
  const preview = useChangePreview(values, createChanges)
  const submission = useFormSave(form, (body) => submitChanges(farmId, createChanges(body)))

  return (
    <FormScreen
      title={load.transferId ? 'Void move' : 'Void load'}
      subtitle={farm.name}
      saveLabel={load.transferId ? 'Void this move' : 'Void this load'}
      submission={submission}
      isSaveDisabled={preview.rejection !== undefined}
      isDestructive
    >
      <LoadSummaryCard load={load} />
      <VoidEffect load={load} preview={preview} />
      {!preview.rejection && (
        <Card>
          <TextField control={form.control} name="voidReason" label="Reason" />
          <View style={styles.reasons}>
            {COMMON_REASONS.map((reason) => (
              <Chip
                key={reason}
                role="radio"
                label={reason}
                isSelected={reason === values.voidReason}
                onPress={() => form.setValue('voidReason', reason, AS_USER_EDIT)}
              />
            ))}
          </View>
        </Card>
      )}
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  reasons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: Spacing.sm,
    paddingVertical: CHIP_HIT_SLOP,
  },
})
