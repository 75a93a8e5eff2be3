import { zodResolver } from '@hookform/resolvers/zod'
import { randomUUID } from 'expo-crypto'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import type { ScreenProps } from '@/app/navigation/routes'
import { FormScreen } from '@/components/form/FormScreen'
import { NumberField } from '@/components/form/NumberField'
import { TextField } from '@/components/form/TextField'
import { DeleteGrainTypeButton } from '@/components/grainTypes/DeleteGrainTypeButton'
import { GrainSuggestions } from '@/components/grainTypes/GrainSuggestions'
import {
  createGrainTypeValues,
  grainTypeSchema,
  type GrainTypeFields,
} from '@/components/grainTypes/grainTypeForm'
import { Card } from '@/components/ui/Card'
import { getChangedFields } from '@/domain/changedFields'
import { findById } from '@/domain/collections'
import type { Change } from '@/domain/mutations/types'
import { useFarm } from '@/hooks/useFarm'
import { useFormSave } from '@/hooks/useFormSave'
import { useFormValues } from '@/hooks/useFormValues'
import { submitChanges } from '@/store/changes'
import { capitalizeFirst } from '@/utils/formatText'

export function GrainTypeFormScreen({ route }: ScreenProps<'GrainTypeForm'>): ReactNode {
  const { farm, grainTypes } = useFarm()
  const [grainType] = useState(findById(grainTypes, route.params.grainTypeId))
  const form = useForm({
    resolver: zodResolver(grainTypeSchema),
    defaultValues: createGrainTypeValues(grainType),
  })
  const values = useFormValues(form)

  function createChange({ name, ...limits }: GrainTypeFields): Change {
    if (!grainType) return { type: 'createGrainType', body: { id: randomUUID(), name, ...limits } }
    const body = getChangedFields(grainType, limits)
    return { type: 'updateGrainType', grainTypeId: grainType.id, body }
  }

  const submission = useFormSave(form, (fields) => submitChanges(farm.id, [createChange(fields)]))

  return (
    <FormScreen
      title={grainType ? capitalizeFirst(grainType.name) : 'Add a grain'}
      subtitle={farm.name}
      saveLabel="Save grain"
      submission={submission}
    >
      {!grainType && (
        <GrainSuggestions
          selectedName={values.name}
          onSelect={(fields) =>
            form.reset(createGrainTypeValues(fields), { keepDefaultValues: true })
          }
        />
      )}
      <Card>
        {!grainType && <TextField control={form.control} name="name" label="Grain name" />}
        <NumberField
          control={form.control}
          name="defaultTestWeight"
          label="Test weight"
          unit="lb/bu"
          hint="Turns scale weights into bushels. Bins that already hold this grain keep their own."
          onNext={() => form.setFocus('dryLimitPct')}
        />
        <NumberField
          control={form.control}
          name="dryLimitPct"
          label="Dry limit"
          unit="%"
          hint="Bins wetter than this are marked above dry. For long storage, grain may need to be drier."
        />
      </Card>
      {grainType && !grainType.isBuiltIn && (
        <DeleteGrainTypeButton grainType={grainType} onDeleted={submission.leaveForm} />
      )}
    </FormScreen>
  )
}
