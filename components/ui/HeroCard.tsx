import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Colors, Gradients } from '@/constants/colors'
import { Radius, Shadows, Spacing } from '@/constants/layout'

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode }

export function HeroCard({ style, children }: Props): ReactNode {
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={Gradients.hero}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.card, style]}
      >
        <View style={styles.circle} />
        {children}
      </LinearGradient>
    </View>
  )
}

const styles = StyleSheet.create({
  shadow: { borderRadius: Radius.hero, boxShadow: Shadows.hero },
  card: { gap: Spacing.sm, overflow: 'hidden', padding: Spacing.page, borderRadius: Radius.hero },
  circle: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 110,
    height: 110,
    borderBottomLeftRadius: 110,
    backgroundColor: Colors.heroCircle,
  },
})
