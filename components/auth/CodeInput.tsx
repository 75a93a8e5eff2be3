import type { ReactNode } from 'react'
import { StyleSheet, TextInput } from 'react-native'

import { fieldStyles } from '@/components/form/fieldStyles'
import { Colors, SteelColors } from '@/constants/colors'
import { getMaxFontScale, Typography } from '@/constants/typography'

export const CODE_LENGTH = 6

type Props = { code: string; isInvalid: boolean; onChange: (code: string) => void }

/** Has no `maxLength`, which would cut a pasted "123 456" before its last digit. */
export function CodeInput({ code, isInvalid, onChange }: Props): ReactNode {
  return (
    <TextInput
      aria-label="6-digit code"
      value={code}
      onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      autoComplete="one-time-code"
      autoFocus
      inputMode="numeric"
      maxFontSizeMultiplier={getMaxFontScale('title')}
      placeholder={'•'.repeat(CODE_LENGTH)}
      placeholderTextColor={SteelColors.outline}
      style={[fieldStyles.box, isInvalid ? fieldStyles.invalid : fieldStyles.focused, styles.input]}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    minHeight: 68,
    color: Colors.text,
    fontFamily: Typography.title.fontFamily,
    fontSize: Typography.title.fontSize,
    letterSpacing: 10,
    textAlign: 'center',
  },
})
