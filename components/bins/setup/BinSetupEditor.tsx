import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { AS_USER_EDIT, createResolver } from '@/components/form/createResolver'
import { FieldMessage } from '@/components/form/FieldMessage'
import { FooterSummary } from '@/components/form/FooterSummary'
import { FormScreen } from '@/components/form/FormScreen'
import { NumberField } from '@/components/form/NumberField'
import { Card } from '@/components/ui/Card'
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl'
import { TextButton } from '@/components/ui/TextButton'
import type { BinSetup } from '@/domain/binSetup'
import type { Bin, BinShape, LengthUnit } from '@/domain/types'
import { useFormSave } from '@/hooks/useFormSave'
import { useFormValues } from '@/hooks/useFormValues'
import { SHAPE_LABELS } from '@/utils/describeBin'
import { formatBushels } from '@/utils/formatNumber'
import { parseNumber } from '@/utils/parseNumber'

import { BinNameField } from './BinNameField'
import {
  convertDimensions,
  createBinSetupSchema,
  previewCapacity,
  type BinSetupValues,
} from './binSetupForm'
import { CapacityHero } from './CapacityHero'
import { DimensionFields } from './DimensionFields'

const SHAPES: BinShape[] = ['roundFlat', 'roundHopper', 'rectFlat']
const SHAPE_SEGMENTS = SHAPES.map((shape) => ({ value: shape, label: SHAPE_LABELS[shape] }))
const UNIT_SEGMENTS: Segment<LengthUnit>[] = [
  { value: 'ft', label: 'Feet' },
  { value: 'm', label: 'Metres' },
]

type Props = {
  title: string
  subtitle?: string
  defaultValues: BinSetupValues
  /** Undefined for a new bin. */
  bin?: Bin
  isFixingCapacity?: boolean
  save: (setup: BinSetup) => Promise<void>
}

export function BinSetupEditor({
  title,
  subtitle,
  defaultValues,
  bin,
  isFixingCapacity = false,
  save,
}: Props): ReactNode {
  const form = useForm({ resolver: createResolver(createBinSetupSchema), defaultValues })
  const values = useFormValues(form)
  const submission = useFormSave(form, save)
  const [isRatingRequested, setIsRatingRequested] = useState(isFixingCapacity)

  const currentBu = bin?.currentBu ?? 0
  const levelFullBu = previewCapacity(values)
  const ratedBu = parseNumber(values.ratedCapacityBu)
  const capacityBu = ratedBu ?? levelFullBu
  const isBelowStock = capacityBu !== undefined && capacityBu < currentBu

  function changeUnit(unit: LengthUnit): void {
    // A new bin's figures stay: they were typed before the user noticed the unit.
    if (bin) convertDimensions(form, unit)
    form.setValue('unit', unit, AS_USER_EDIT)
  }

  return (
    <FormScreen
      title={title}
      subtitle={subtitle}
      saveLabel="Save bin"
      submission={submission}
      isSaveDisabled={isBelowStock}
      footerNote={
        isBelowStock ? (
          <FieldMessage error={`That is less than the ${formatBushels(currentBu)} in this bin.`} />
        ) : (
          <FooterSummary text={capacityBu ? `Holds ${formatBushels(capacityBu)}` : undefined} />
        )
      }
    >
      <CapacityHero shape={values.shape} levelFullBu={levelFullBu} ratedBu={ratedBu} />
      <Card>
        <BinNameField form={form} name={values.name} binId={bin?.id} />
        <SegmentedControl
          label="Shape"
          segments={SHAPE_SEGMENTS}
          value={values.shape}
          onChange={(shape) => form.setValue('shape', shape, AS_USER_EDIT)}
        />
        <SegmentedControl
          label="Unit"
          segments={UNIT_SEGMENTS}
          value={values.unit}
          onChange={changeUnit}
        />
        <DimensionFields form={form} values={values} />
        {isRatingRequested || defaultValues.ratedCapacityBu !== '' ? (
          <NumberField
            control={form.control}
            name="ratedCapacityBu"
            label="Maker's rated capacity"
            unit="bu"
            hint="Makers count the roof peak and packing. Leave it empty to use level full."
            autoFocus={isRatingRequested}
          />
        ) : (
          <TextButton
            label="Use the maker's rated capacity"
            onPress={() => setIsRatingRequested(true)}
          />
        )}
      </Card>
    </FormScreen>
  )
}
