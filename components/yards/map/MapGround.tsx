import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MapColors } from '@/constants/mapColors'
import { getGridStep } from '@/domain/layout/ruler'
import type { Yard } from '@/domain/types'

import { LAYER_SCALE, mapStyles } from './mapLayer'

const BOUNDARY_WIDTH = 2

type Props = { yard: Yard; scale: number }

/** Plain views, because Android would rasterize an Svg at the size of the whole yard. */
export function MapGround({ yard, scale }: Props): ReactNode {
  const width = yard.canvasWidth * scale
  const height = yard.canvasHeight * scale
  const step = getGridStep(scale, yard)

  function getLineOffsets(yardLength: number): number[] {
    const lineCount = Math.ceil(yardLength / step) - 1
    return Array.from({ length: lineCount }, (_, index) => (index + 1) * step * scale)
  }

  return (
    <View style={[mapStyles.layer, { transform: [{ scale: LAYER_SCALE / scale }] }]}>
      <View style={[styles.yard, { width, height }]}>
        <View style={styles.boundary} />
        <View style={styles.ground} />
        {getLineOffsets(yard.canvasWidth).map((left, index) => (
          <View key={index} style={[styles.line, { left, height, width: 1 }]} />
        ))}
        {getLineOffsets(yard.canvasHeight).map((top, index) => (
          <View key={index} style={[styles.line, { top, width, height: 1 }]} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  yard: { position: 'absolute' },
  boundary: { position: 'absolute', inset: -BOUNDARY_WIDTH, backgroundColor: MapColors.boundary },
  ground: { position: 'absolute', inset: 0, backgroundColor: MapColors.ground },
  line: { position: 'absolute', backgroundColor: MapColors.grid },
})
