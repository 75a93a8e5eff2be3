import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'

import { TextField, type TextFieldProps } from './TextField'

export function EmailField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactNode {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      {...props}
    />
  )
}
