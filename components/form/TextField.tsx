import { useImperativeHandle, useRef, useState, type ReactNode } from 'react'
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form'
import { Keyboard, Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Colors } from '@/constants/colors'
import { Fonts } from '@/constants/fonts'
import { getMaxFontScale, Typography } from '@/constants/typography'

import { FieldMessage } from './FieldMessage'
import { fieldStyles } from './fieldStyles'

export type TextFieldProps<Input extends FieldValues, Output> = Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
> & {
  control: Control<Input, unknown, Output>
  name: FieldPathByValue<Input, string>
  label: string
  unit?: string
  hint?: string
  /** Marks the field for a problem that a notice elsewhere explains. */
  isInvalid?: boolean
  /** Makes the return key move on to another field. */
  onNext?: () => void
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  unit,
  hint,
  isInvalid = false,
  onNext,
  selectTextOnFocus,
  ...inputProps
}: TextFieldProps<Input, Output>): ReactNode {
  const {
    field: { ref: formRef, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  const inputRef = useRef<TextInput>(null)
  const [isFocused, setIsFocused] = useState(false)
  useImperativeHandle(formRef, () => inputRef.current)

  function focusInput(): void {
    // Android's Back hides the keyboard but keeps the focus, and then focus() does nothing.
    if (!Keyboard.isVisible()) inputRef.current?.blur()
    inputRef.current?.focus()
  }

  function handleFocus(): void {
    setIsFocused(true)
    // TextInput's own prop ignores autoFocus on iOS, and selects again during typing on Android.
    if (selectTextOnFocus) inputRef.current?.setSelection(0, value.length)
  }

  function handleBlur(): void {
    setIsFocused(false)
    onBlur()
  }

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          (isInvalid || error) && fieldStyles.invalid,
        ]}
      >
        <View style={fieldStyles.content}>
          <AppText aria-hidden variant="label">
            {label}
          </AppText>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={unit}
            value={value}
            onChangeText={onChange}
            onFocus={handleFocus}
            onBlur={handleBlur}
            maxFontSizeMultiplier={getMaxFontScale('input')}
            placeholderTextColor={Colors.textSecondary}
            returnKeyType={inputProps.multiline ? 'default' : 'done'}
            style={[styles.input, inputProps.multiline && styles.multiline]}
            {...(onNext && {
              returnKeyType: 'next',
              submitBehavior: 'submit',
              onSubmitEditing: onNext,
            })}
            {...inputProps}
          />
        </View>
        {unit ? (
          <AppText aria-hidden variant="caption">
            {unit}
          </AppText>
        ) : null}
      </Pressable>
      <FieldMessage error={error?.message} hint={hint} />
    </View>
  )
}

const styles = StyleSheet.create({
  // No lineHeight: iOS misaligns a single-line input that has one.
  input: {
    minHeight: 24,
    padding: 0,
    color: Colors.text,
    fontFamily: Typography.input.fontFamily,
    fontSize: Typography.input.fontSize,
  },
  multiline: { minHeight: 64, fontFamily: Fonts.regular, textAlignVertical: 'top' },
})
