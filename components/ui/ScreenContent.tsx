import type { ReactNode } from 'react'
import { RefreshControl, StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { Size, Spacing } from '@/constants/layout'
import { useContentPadding } from '@/hooks/useContentPadding'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'

// Keeps the focused field and its error above a `ScreenFooter` that rides on the keyboard.
const KEYBOARD_CLEARANCE = 2 * Size.button + Spacing.xl

type Props = { isCentered?: boolean; onRefresh?: () => Promise<unknown>; children: ReactNode }

/** The scrolling body of a screen. */
export function ScreenContent({ isCentered = false, onRefresh, children }: Props): ReactNode {
  const padding = useContentPadding()
  const refreshProps = usePullToRefresh(onRefresh)

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, isCentered && styles.centered, padding]}
    >
      {children}
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: Spacing.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
})
