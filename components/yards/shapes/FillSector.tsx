import type { ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'

import { MapColors } from '@/constants/mapColors'

import type { FillLevel } from './shapeStyles'

type Props = { diameter: number; level: FillLevel }

/** A sector made of two half discs: the second extends the first, or covers part of it. */
export function FillSector({ diameter, level: { fraction, color } }: Props): ReactNode {
  if (fraction === 0) return null

  const radius = diameter / 2
  const isOverHalf = fraction > 0.5
  const halfDiscStyle: ViewStyle = {
    position: 'absolute',
    left: radius,
    width: radius,
    height: diameter,
    borderTopRightRadius: radius,
    borderBottomRightRadius: radius,
    backgroundColor: color,
  }
  const secondHalfStyle: ViewStyle = {
    backgroundColor: isOverHalf ? color : MapColors.emptyLevel,
    transformOrigin: 'left center',
    transform: [{ rotate: `${fraction * 360 - (isOverHalf ? 180 : 0)}deg` }],
  }

  return (
    <>
      <View style={halfDiscStyle} />
      <View style={[halfDiscStyle, secondHalfStyle]} />
    </>
  )
}
