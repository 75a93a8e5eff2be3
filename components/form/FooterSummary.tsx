import type { ReactNode } from 'react'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { AppText } from '@/components/ui/AppText'
import { Colors } from '@/constants/colors'
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography'
import { useScreenSize } from '@/hooks/useScreenSize'

type Props = { text?: string; isError?: boolean }

/** Repeats a form's live result above Save when the keyboard or a short screen hides it. */
export function FooterSummary({ text, isError = false }: Props): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const { isShort } = useScreenSize()
  if (!text || !(isKeyboardVisible || isShort)) return null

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
