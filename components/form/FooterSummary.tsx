import type { ReactNode } from 'react'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { AppText } from '@/components/ui/AppText'
import { Colors } from '@/constants/colors'
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography'
import { useScreenSize } from '@/hooks/useScreenSize'

type Props = { text?: string; isError?: boolean }

/** Repeats a form's result above Save when the keyboard, a short screen or large text hides it. */
export function FooterSummary({ text, isError = false }: Props): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const { isShort, isNarrow } = useScreenSize()
  if (!text || !(isKeyboardVisible || isShort || isNarrow)) return null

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
