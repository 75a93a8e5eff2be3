import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Colors, Gradients } from '@/constants/colors'
import { Spacing } from '@/constants/layout'

/** Holds a screen's main action in thumb reach, above the keyboard and the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <LinearGradient colors={Gradients.pageFade} style={styles.fade} />
      <View style={[styles.footer, { paddingBottom: insets.bottom + Spacing.md }]}>{children}</View>
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  // Content that scrolls behind the footer fades out, so a line of text is not cut in half.
  fade: {
    position: 'absolute',
    top: -Spacing.page,
    left: 0,
    right: 0,
    height: Spacing.page,
    pointerEvents: 'none',
  },
  footer: {
    gap: 10,
    paddingHorizontal: Spacing.page,
    paddingTop: Spacing.sm,
    backgroundColor: Colors.page,
  },
})
