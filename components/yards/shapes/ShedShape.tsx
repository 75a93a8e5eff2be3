import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MapColors } from '@/constants/mapColors'

import { shapeStyles, type ShapeProps } from './shapeStyles'

/** A gable roof whose ridge runs along the longer side. */
export function ShedShape({ width, height }: ShapeProps): ReactNode {
  return (
    <>
      <View style={shapeStyles.shadow} />
      <View style={[shapeStyles.body, styles.roof]}>
        <View style={[styles.slope, width > height ? styles.topSlope : styles.leftSlope]} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  roof: { backgroundColor: MapColors.shed },
  slope: { backgroundColor: MapColors.shedShade },
  topSlope: { height: '50%' },
  leftSlope: { width: '50%', height: '100%' },
})
