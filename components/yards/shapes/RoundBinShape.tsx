import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors } from '@/constants/colors'
import { MapColors } from '@/constants/mapColors'

import { FillSector } from './FillSector'
import { MIN_SIZE_FOR_DETAIL, shapeStyles, type ShapeProps } from './shapeStyles'
import { Spokes } from './Spokes'

const LEG_ANGLES = [45, 135]
const RIB_ANGLES = [0, 22.5, 45, 67.5, 90, 112.5, 135, 157.5]
const MIN_DIAMETER_FOR_RIBS = 64
const MAX_RING_WIDTH = 20

type Props = ShapeProps & { isHopper: boolean }

/** A roof inside a ring that fills clockwise from the top. A hopper also shows its four legs. */
export function RoundBinShape({ width: diameter, level, isHopper }: Props): ReactNode {
  const circle = { borderRadius: diameter }
  // A bin that is too small for its percentage gives that room to the ring.
  const ringWidth = Math.min(
    diameter * (diameter < MIN_SIZE_FOR_DETAIL ? 0.17 : 0.12),
    MAX_RING_WIDTH,
  )

  return (
    <>
      <View style={[shapeStyles.shadow, circle]} />
      {isHopper && (
        <Spokes
          angles={LEG_ANGLES}
          length={diameter * 1.14}
          thickness={diameter * 0.13}
          color={MapColors.hopperLeg}
        />
      )}
      <View style={[shapeStyles.body, circle, level ? styles.ring : shapeStyles.placeholder]} />
      {level && (
        <>
          <FillSector diameter={diameter} level={level} />
          <View style={[shapeStyles.outline, circle]} />
          <View style={[styles.roof, circle, { inset: ringWidth }]} />
        </>
      )}
      {level && !isHopper && diameter >= MIN_DIAMETER_FOR_RIBS && (
        <>
          <Spokes
            angles={RIB_ANGLES}
            length={diameter - 2 * ringWidth}
            thickness={1}
            color={MapColors.roofRib}
          />
          <View style={[styles.roof, circle, { inset: diameter * 0.21 }]} />
        </>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  ring: { backgroundColor: MapColors.emptyLevel },
  roof: { position: 'absolute', backgroundColor: Colors.card },
})
