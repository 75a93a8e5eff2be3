import type { ReactNode } from 'react'
import { useWatch, type FieldValues } from 'react-hook-form'

import { NumberField } from '@/components/form/NumberField'
import type { TextFieldProps } from '@/components/form/TextField'
import { roundHalfUp } from '@/domain/decimal'
import { convertLength } from '@/domain/units'
import { formatNumber } from '@/utils/formatNumber'
import { parseNumber } from '@/utils/parseNumber'

/** A length in metres, with its value in feet below it. */
export function LengthField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactNode {
  const metres = parseNumber(useWatch({ control: props.control, name: props.name })) ?? 0
  const feet = roundHalfUp(convertLength(metres, 'm', 'ft'), 0)

  return (
    <NumberField
      unit="m"
      hint={feet > 0 ? `About ${formatNumber(feet)} ft` : undefined}
      {...props}
    />
  )
}
