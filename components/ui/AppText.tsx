import type { ReactNode } from 'react'
import { Text, type TextProps, type TextStyle } from 'react-native'

import { getMaxFontScale, Typography, type TextVariant } from '@/constants/typography'

type Props = TextProps & {
  variant?: TextVariant
  color?: string
  align?: TextStyle['textAlign']
}

export function AppText({ variant = 'body', color, align, style, ...textProps }: Props): ReactNode {
  const variantStyle = Typography[variant]

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[variantStyle, { color: color ?? variantStyle.color, textAlign: align }, style]}
      {...textProps}
    />
  )
}
