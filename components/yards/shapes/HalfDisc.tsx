import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

/** `startDegrees` is clockwise from the top. */
type Props = { diameter: number; color: string; startDegrees: number }

/** A clipped circle, because on iOS a view with unequal corner radii needs a mask layer. */
export function HalfDisc({ diameter, color, startDegrees }: Props): ReactNode {
  const radius = diameter / 2
  const circle = { width: diameter, height: diameter, marginLeft: -radius, borderRadius: radius }

  return (
    <View style={[styles.clip, { transform: [{ rotate: `${startDegrees}deg` }] }]}>
      <View style={[circle, { backgroundColor: color }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    left: '50%',
    width: '50%',
    overflow: 'hidden',
    transformOrigin: 'left center',
  },
})
