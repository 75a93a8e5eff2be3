import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import type { ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Size, Spacing } from '@/constants/layout'

/** Padding that lets scrolling content end clear of the home bar and, in a tab, of the dock. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets()
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined
  const dockClearance = isInTab ? Size.dock + Spacing.lg : 0

  return {
    paddingTop: 6,
    paddingHorizontal: Spacing.page,
    paddingBottom: insets.bottom + dockClearance + Spacing.page,
  }
}
