import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { AppText } from '@/components/ui/AppText'
import { Colors } from '@/constants/colors'
import { SHORT_SCREEN_HEIGHT } from '@/constants/layout'
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography'

type Props = { text?: string; isError?: boolean }

/** Repeats a form's live result above Save when the keyboard or a short screen hides it. */
export function FooterSummary({ text, isError = false }: Props): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT
  if (!text || !(isKeyboardVisible || isShortScreen)) return null

  return (
    <AppText
      aria-hidden
      variant="control"
      color={isError ? Colors.danger : Colors.primaryDark}
      align="center"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {text}
    </AppText>
  )
}
