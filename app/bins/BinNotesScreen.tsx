import { zodResolver } from '@hookform/resolvers/zod'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import type { ScreenProps } from '@/app/navigation/routes'
import { BinSummaryCard } from '@/components/bins/BinSummaryCard'
import { createNumberSchema, noteSchema } from '@/components/form/fieldSchemas'
import { FormScreen } from '@/components/form/FormScreen'
import { NumberField } from '@/components/form/NumberField'
import { TextField } from '@/components/form/TextField'
import { Card } from '@/components/ui/Card'
import { getChangedFields } from '@/domain/changedFields'
import { TEST_WEIGHT_RANGE } from '@/domain/limits'
import type { Change } from '@/domain/mutations/types'
import type { Bin } from '@/domain/types'
import { useBin } from '@/hooks/useBin'
import { useFormSave } from '@/hooks/useFormSave'
import { submitChanges } from '@/store/changes'
import { formatFieldValue } from '@/utils/formatNumber'

const schema = z.object({
  notes: noteSchema,
  testWeightLbPerBu: createNumberSchema(TEST_WEIGHT_RANGE),
})

/** A test weight is rejected once the bin holds another grain, so the notes are sent apart. */
function createChanges(bin: Bin, values: z.output<typeof schema>): Change[] {
  const { notes, testWeightLbPerBu } = getChangedFields(bin, values)
  const bodies = [
    notes !== undefined && { notes },
    testWeightLbPerBu !== undefined && { testWeightLbPerBu, expectedGrainType: bin.grainType },
  ]
  return bodies
    .filter((body) => body !== false)
    .map((body) => ({ type: 'updateBin', binId: bin.id, body }))
}

export function BinNotesScreen({ route }: ScreenProps<'BinNotes'>): ReactNode {
  const { farmId, binId } = route.params
  const bin = useBin(binId)
  const [initialBin] = useState(bin)
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { notes: bin.notes, testWeightLbPerBu: formatFieldValue(bin.testWeightLbPerBu) },
  })
  const submission = useFormSave(form, (values) =>
    submitChanges(farmId, createChanges(initialBin, values)),
  )

  return (
    <FormScreen
      title="Notes and test weight"
      subtitle={bin.name}
      saveLabel="Save"
      submission={submission}
    >
      <BinSummaryCard bin={bin} />
      <Card>
        <TextField control={form.control} name="notes" label="Notes" multiline />
        {bin.grainType !== null && (
          <NumberField
            control={form.control}
            name="testWeightLbPerBu"
            label="Test weight"
            unit="lb/bu"
            hint="Turns scale weights into bushels. It resets when the bin takes another grain."
          />
        )}
      </Card>
    </FormScreen>
  )
}
