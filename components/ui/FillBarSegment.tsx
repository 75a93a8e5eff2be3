import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { Motion } from '@/constants/motion'

export type FillSegment = {
  /** The share of the bar, from 0 to 1. */
  fraction: number
  color: string
  /** Grain that is not in the bin yet is drawn paler. */
  isPlanned?: boolean
}

export function FillBarSegment({ fraction, color, isPlanned = false }: FillSegment): ReactNode {
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming<`${number}%`>(`${fraction * 100}%`, Motion.fillTiming),
  }))

  return (
    <Animated.View style={[{ backgroundColor: color }, isPlanned && styles.planned, widthStyle]} />
  )
}

const styles = StyleSheet.create({
  planned: { opacity: 0.45 },
})
