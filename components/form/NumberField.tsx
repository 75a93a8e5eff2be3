import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'

import { TextField, type TextFieldProps } from './TextField'

/** Holds the text as typed; `createNumberSchema` turns it into a number. */
export function NumberField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactNode {
  return <TextField inputMode="decimal" autoCorrect={false} selectTextOnFocus {...props} />
}
