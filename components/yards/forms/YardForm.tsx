import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { randomUUID } from 'expo-crypto'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { FormScreen } from '@/components/form/FormScreen'
import { TextField } from '@/components/form/TextField'
import { Card } from '@/components/ui/Card'
import { Columns } from '@/components/ui/Columns'
import { getChangedFields } from '@/domain/changedFields'
import type { Yard } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { useFarmNavigation } from '@/hooks/useFarmNavigation'
import { useFormSave } from '@/hooks/useFormSave'
import { useYardElements } from '@/hooks/yards/useYardElements'
import { submitChanges } from '@/store/changes'
import { formatFieldValue } from '@/utils/formatNumber'

import { DeleteYardButton } from './DeleteYardButton'
import { LengthField } from './LengthField'
import { createYardSchema } from './yardSchemas'

const DEFAULT_SIDE_M = 120

/** Adds a yard when `yard` is undefined. */
export function YardForm({ yard }: { yard: Yard | undefined }): ReactNode {
  const navigation = useNavigation()
  const { openFarmHome } = useFarmNavigation()
  const { farm, yards } = useFarm()
  const [yardId] = useState(() => yard?.id ?? randomUUID())
  const [initialYard] = useState(yard)
  const elements = useYardElements(yardId)
  const form = useForm({
    resolver: zodResolver(createYardSchema(elements)),
    defaultValues: {
      name: yard?.name ?? (yards.length === 0 ? 'Home yard' : ''),
      canvasWidth: formatFieldValue(yard?.canvasWidth ?? DEFAULT_SIDE_M),
      canvasHeight: formatFieldValue(yard?.canvasHeight ?? DEFAULT_SIDE_M),
    },
  })

  // Back from the layout then returns to Farm home, with the new yard's tab selected.
  function openNewYard(): void {
    openFarmHome(farm.id, yardId)
    navigation.navigate('YardLayout', { farmId: farm.id, yardId })
  }

  const submission = useFormSave(
    form,
    (body) =>
      submitChanges(farm.id, [
        initialYard
          ? { type: 'updateYard', yardId, body: getChangedFields(initialYard, body) }
          : { type: 'createYard', body: { ...body, id: yardId } },
      ]),
    { onSaved: yard ? undefined : openNewYard },
  )

  return (
    <FormScreen
      title={yard ? 'Yard settings' : 'New yard'}
      subtitle={farm.name}
      saveLabel="Save yard"
      submission={submission}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label="Yard name"
          autoFocus={!yard}
          selectTextOnFocus={!yard}
          onSubmitEditing={submission.submitForm}
        />
        <Columns>
          <LengthField control={form.control} name="canvasWidth" label="Width" />
          <LengthField control={form.control} name="canvasHeight" label="Length" />
        </Columns>
      </Card>
      {yard && <DeleteYardButton yard={yard} />}
    </FormScreen>
  )
}
