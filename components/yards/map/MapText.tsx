import type { ReactNode } from 'react'

import { AppText } from '@/components/ui/AppText'
import type { TextVariant } from '@/constants/typography'

export const MIN_MAP_FONT_SIZE = 11
export const LINE_HEIGHT_RATIO = 1.2
/** The average width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6

export function getMaxCharacterCount(width: number, fontSize: number): number {
  return Math.floor(width / (fontSize * CHARACTER_WIDTH_RATIO))
}

type Props = {
  fontSize: number
  width: number
  color?: string
  variant?: TextVariant
  lineCount?: number
  children: string
}

/** Text that is part of the drawing: the zoom sizes it, and the system text size does not. */
export function MapText({
  fontSize,
  width,
  color,
  variant = 'badge',
  lineCount = 1,
  children,
}: Props): ReactNode {
  return (
    <AppText
      variant={variant}
      color={color}
      align="center"
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={{ width, maxWidth: width, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {children}
    </AppText>
  )
}
