import type { ReactNode } from 'react'

import { NumberField } from '@/components/form/NumberField'
import { Columns } from '@/components/ui/Columns'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { SplitRow } from '@/components/ui/SplitRow'
import { TextButton } from '@/components/ui/TextButton'
import type { Rejection } from '@/domain/rejection'

import { changeWeightUnit } from './loadFormEdits'
import type { LoadFormApi } from './loadFormSchema'
import type { LoadFormValues } from './loadFormValues'

const MODE_SEGMENTS = [
  { value: 'bushels', label: 'Bushels' },
  { value: 'grossAndTare', label: 'Scale weight' },
] as const

type Props = {
  form: LoadFormApi
  values: LoadFormValues
  rejection: Rejection | undefined
  autoFocus: boolean
}

export function AmountFields({ form, values, rejection, autoFocus }: Props): ReactNode {
  const { amountMode, weightUnit } = values
  const otherUnit = weightUnit === 'lb' ? 'kg' : 'lb'
  const isInvalid =
    rejection?.reason === 'overCapacity' || rejection?.reason === 'insufficientStock'
  const amountProps = { control: form.control, autoFocus, isInvalid }

  return (
    <>
      <SegmentedControl
        label="Amount in"
        segments={MODE_SEGMENTS}
        value={amountMode === 'bushels' ? 'bushels' : 'grossAndTare'}
        onChange={(mode) => form.setValue('amountMode', mode)}
      />
      {amountMode === 'bushels' && (
        <NumberField {...amountProps} name="bushels" label="Bushels" unit="bu" />
      )}
      {amountMode === 'net' && (
        <NumberField {...amountProps} name="net" label="Net weight" unit={weightUnit} />
      )}
      {amountMode === 'grossAndTare' && (
        <Columns>
          <NumberField
            {...amountProps}
            name="gross"
            label="Gross"
            unit={weightUnit}
            onNext={() => form.setFocus('tare')}
          />
          <NumberField control={form.control} name="tare" label="Tare" unit={weightUnit} />
        </Columns>
      )}
      {amountMode !== 'bushels' && (
        <SplitRow>
          <TextButton
            label={amountMode === 'net' ? 'Use gross and tare' : 'Use net weight'}
            onPress={() =>
              form.setValue('amountMode', amountMode === 'net' ? 'grossAndTare' : 'net')
            }
          />
          <TextButton
            label={`Use ${otherUnit}`}
            align="right"
            onPress={() => changeWeightUnit(form, otherUnit)}
          />
        </SplitRow>
      )}
    </>
  )
}
