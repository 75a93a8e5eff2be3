import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors } from '@/constants/colors'
import { Radius, Shadows, Size, Spacing } from '@/constants/layout'

import { DockFade } from './DockFade'
import { DockTab } from './DockTab'

export function Dock({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const bottom = Math.max(insets.bottom, Spacing.lg)

  return (
    <>
      <DockFade height={bottom + Size.dock + Spacing.lg} />
      <View role="tablist" style={[styles.dock, { bottom }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index

          function selectTab(): void {
            // On this event a selected tab's stack returns to its first screen.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
            if (!isSelected) navigation.navigate(route.name)
          }

          return (
            <DockTab
              key={route.key}
              label={route.name}
              isSelected={isSelected}
              renderIcon={descriptors[route.key]?.options.tabBarIcon}
              onPress={selectTab}
            />
          )
        })}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: Spacing.page,
    right: Spacing.page,
    height: Size.dock,
    flexDirection: 'row',
    borderRadius: Radius.dock,
    backgroundColor: Colors.card,
    boxShadow: Shadows.floating,
  },
})
