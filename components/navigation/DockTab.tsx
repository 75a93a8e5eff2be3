import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { PressableScale } from '@/components/ui/PressableScale'
import { Colors, Gradients } from '@/constants/colors'
import { Radius, Shadows } from '@/constants/layout'
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography'

type Props = {
  label: string
  isSelected: boolean
  renderIcon: BottomTabNavigationOptions['tabBarIcon']
  onPress: () => void
}

export function DockTab({ label, isSelected, renderIcon, onPress }: Props): ReactNode {
  const iconColor = isSelected ? Colors.textOnDark : Colors.textSecondary
  const icon = renderIcon?.({ focused: isSelected, color: iconColor, size: 22 })

  return (
    <PressableScale
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected ? (
        <View style={styles.shadow}>
          <LinearGradient colors={Gradients.activeTab} style={styles.icon}>
            {icon}
          </LinearGradient>
        </View>
      ) : (
        <View style={styles.icon}>{icon}</View>
      )}
      <AppText
        variant="badge"
        color={isSelected ? Colors.primaryDark : Colors.textSecondary}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  shadow: { borderRadius: Radius.pill, boxShadow: Shadows.button },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
  },
})
