import type { TextStyle } from 'react-native'

import { Colors } from './colors'
import { Fonts } from './fonts'

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  color: string = Colors.text,
): TextStyle & { fontSize: number } {
  return { fontFamily, fontSize, lineHeight, color }
}

export const Typography = {
  heroFigure: createTextStyle(Fonts.headingBold, 36, 44),
  title: createTextStyle(Fonts.headingBold, 28, 36),
  largeFigure: createTextStyle(Fonts.headingBold, 26, 34),
  mediumFigure: createTextStyle(Fonts.headingBold, 18, 25),
  figure: createTextStyle(Fonts.headingBold, 16, 22),
  section: createTextStyle(Fonts.headingSemiBold, 18, 25),
  input: createTextStyle(Fonts.semiBold, 17, 22),
  row: createTextStyle(Fonts.semiBold, 16, 22),
  body: createTextStyle(Fonts.regular, 15, 21),
  paragraph: createTextStyle(Fonts.regular, 15, 21, Colors.textSecondary),
  control: createTextStyle(Fonts.semiBold, 14, 19),
  caption: createTextStyle(Fonts.regular, 13, 18, Colors.textSecondary),
  heroCaption: createTextStyle(Fonts.regular, 13, 18, Colors.heroCaption),
  label: createTextStyle(Fonts.medium, 12, 16, Colors.textSecondary),
  badge: createTextStyle(Fonts.semiBold, 12, 16),
  overline: {
    ...createTextStyle(Fonts.semiBold, 12, 16, Colors.primary),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof Typography

const MAX_SCALED_FONT_SIZE = 26
const MIN_FONT_SCALE_LIMIT = 1.15

/** Small text follows the system text size furthest; titles and figures are already large. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(MIN_FONT_SCALE_LIMIT, MAX_SCALED_FONT_SIZE / Typography[variant].fontSize)
}

/** For labels in a control whose width is fixed, such as a tab or a segment. */
export const COMPACT_MAX_FONT_SCALE = 1.2
