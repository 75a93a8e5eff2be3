import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors } from '@/constants/colors'
import { Radius } from '@/constants/layout'
import { MapColors } from '@/constants/mapColors'
import { clampValue } from '@/domain/layout/geometry'

import { shapeStyles, type ShapeProps } from './shapeStyles'

const RIB_FRACTIONS = [0.1, 0.2, 0.8, 0.9]

export function FlatStorageShape({ width, height, level }: ShapeProps): ReactNode {
  const barHeight = clampValue(Math.min(width, height) * 0.09, 3, 14)
  const corners = { borderRadius: barHeight * 0.8 }
  if (!level) return <View style={[shapeStyles.body, corners, shapeStyles.placeholder]} />

  const barFrame = { left: barHeight, right: barHeight, bottom: barHeight * 0.8, height: barHeight }
  return (
    <>
      <View style={[shapeStyles.shadow, corners]} />
      <View style={[shapeStyles.body, corners, styles.roof]} />
      {RIB_FRACTIONS.map((fraction) => (
        <View key={fraction} style={[styles.rib, { left: width * fraction }]} />
      ))}
      <View style={[styles.bar, barFrame]}>
        <View style={{ width: `${level.fraction * 100}%`, backgroundColor: level.color }} />
      </View>
      <View style={[shapeStyles.outline, corners]} />
    </>
  )
}

const styles = StyleSheet.create({
  roof: { backgroundColor: Colors.card },
  rib: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: MapColors.roofRib },
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: Radius.pill,
    backgroundColor: MapColors.emptyLevel,
  },
})
