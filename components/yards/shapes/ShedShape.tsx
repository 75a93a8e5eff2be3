import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MapColors } from '@/constants/mapColors'

import { shapeStyles, type ShapeProps } from './shapeStyles'

const CORNER_RADIUS = 3

/** A gable roof whose ridge runs along the longer side. */
export function ShedShape({ width, height }: ShapeProps): ReactNode {
  return (
    <View style={[shapeStyles.body, styles.roof]}>
      <View style={[styles.slope, width > height ? styles.topSlope : styles.leftSlope]} />
    </View>
  )
}

const styles = StyleSheet.create({
  roof: { borderRadius: CORNER_RADIUS, backgroundColor: MapColors.shed },
  slope: { borderTopLeftRadius: CORNER_RADIUS, backgroundColor: MapColors.shedShade },
  topSlope: { height: '50%', borderTopRightRadius: CORNER_RADIUS },
  leftSlope: { width: '50%', height: '100%', borderBottomLeftRadius: CORNER_RADIUS },
})
