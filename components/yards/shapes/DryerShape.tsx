import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MapColors } from '@/constants/mapColors'

import { shapeStyles, type ShapeProps } from './shapeStyles'

const VENT_COUNT = 6

export function DryerShape({ width, height }: ShapeProps): ReactNode {
  const padding = Math.min(width, height) * 0.14
  const ventSize = { width: width * 0.07, height: Math.max(1, height * 0.04) }
  const ventRow = (
    <View style={styles.ventRow}>
      {Array.from({ length: VENT_COUNT }, (_, index) => (
        <View key={index} style={[styles.vent, ventSize]} />
      ))}
    </View>
  )

  return (
    <>
      <View style={[shapeStyles.shadow, { borderRadius: padding }]} />
      <View style={[shapeStyles.body, styles.dryer, { padding, borderRadius: padding }]}>
        {ventRow}
        {ventRow}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  dryer: { justifyContent: 'space-between', backgroundColor: MapColors.dryer },
  ventRow: { flexDirection: 'row', justifyContent: 'space-between' },
  vent: { backgroundColor: MapColors.dryerVent },
})
