import { randomUUID } from 'expo-crypto'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import type { ScreenProps } from '@/app/navigation/routes'
import {
  createMeasurementChange,
  createMeasurementSchema,
  type GrainMeasurement,
  type MeasurementValues,
} from '@/components/bins/adjustment/measurementForm'
import { MeasurementHero } from '@/components/bins/adjustment/MeasurementHero'
import { StockChangeSummary } from '@/components/bins/adjustment/StockChangeSummary'
import { StockNotices } from '@/components/bins/adjustment/StockNotices'
import { AS_USER_EDIT, createResolver } from '@/components/form/createResolver'
import { FormScreen } from '@/components/form/FormScreen'
import { GrainField } from '@/components/form/GrainField'
import { NumberField } from '@/components/form/NumberField'
import { Card } from '@/components/ui/Card'
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl'
import type { GrainSurface } from '@/domain/measurement'
import type { Change } from '@/domain/mutations/types'
import { useBin } from '@/hooks/useBin'
import { useChangePreview } from '@/hooks/useChangePreview'
import { useFormSave } from '@/hooks/useFormSave'
import { useFormValues } from '@/hooks/useFormValues'
import { submitChanges } from '@/store/changes'

const SURFACE_SEGMENTS: Segment<GrainSurface>[] = [
  { value: 'level', label: 'Level' },
  { value: 'peaked', label: 'Peaked' },
  { value: 'drawnDown', label: 'Drawn down' },
]

export function BinMeasureScreen({ route }: ScreenProps<'BinMeasure'>): ReactNode {
  const bin = useBin(route.params.binId)
  const [expectedBu] = useState(bin.currentBu)
  const [entryId] = useState(randomUUID)

  function createChanges(result: GrainMeasurement): Change[] {
    return [createMeasurementChange(entryId, bin, result)]
  }

  const form = useForm<MeasurementValues, unknown, GrainMeasurement>({
    resolver: createResolver((values: MeasurementValues) => createMeasurementSchema(bin, values)),
    defaultValues: {
      headspace: '',
      surface: 'level',
      surfaceConeHeight: '',
      grainType: bin.grainType ?? '',
    },
  })
  const values = useFormValues(form)
  const measurement = createMeasurementSchema(bin, values).safeParse(values).data
  const preview = useChangePreview(measurement, createChanges)
  const submission = useFormSave(form, (result) => submitChanges(bin.farmId, createChanges(result)))

  return (
    <FormScreen
      title="Measure the bin"
      subtitle={bin.name}
      saveLabel="Save as the bin's amount"
      submission={submission}
      rejection={preview.rejection}
      footerNote={<StockChangeSummary bin={bin} expectedBu={expectedBu} />}
    >
      <MeasurementHero bin={bin} measuredBin={preview.findBin(bin.id)} measurement={measurement} />
      <Card>
        {expectedBu === 0 && <GrainField control={form.control} name="grainType" />}
        <NumberField
          control={form.control}
          name="headspace"
          label="Eave down to the grain"
          unit={bin.unit}
          hint="Measure straight down, at the wall."
          autoFocus
        />
        <SegmentedControl
          label="Top of the grain"
          segments={SURFACE_SEGMENTS}
          value={values.surface}
          onChange={(surface) => form.setValue('surface', surface, AS_USER_EDIT)}
        />
        {values.surface !== 'level' && (
          <NumberField
            control={form.control}
            name="surfaceConeHeight"
            label={values.surface === 'peaked' ? 'Height of the peak' : 'Depth of the hollow'}
            unit={bin.unit}
            hint="From the grain at the wall to the grain at the centre."
          />
        )}
      </Card>
      <StockNotices bin={bin} expectedBu={expectedBu} rejection={preview.rejection} />
    </FormScreen>
  )
}
