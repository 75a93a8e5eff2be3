import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Colors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'

/** Holds a screen's main action in thumb reach, above the keyboard and the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, { paddingBottom: insets.bottom + Spacing.md }]}>{children}</View>
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  footer: {
    gap: 10,
    paddingHorizontal: Spacing.page,
    paddingTop: Spacing.sm,
    backgroundColor: Colors.page,
  },
})
