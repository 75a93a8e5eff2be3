import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Colors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'

/** The page background and top safe area of every screen. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()

  return (
    <View style={[styles.page, { paddingTop: Math.max(insets.top, Spacing.md) }]}>
      <View style={styles.circle} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: Colors.page },
  circle: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 190,
    height: 170,
    borderBottomLeftRadius: 155,
    backgroundColor: Colors.pageCircle,
  },
})
