import { StyleSheet } from 'react-native'

import { Colors, Tones } from '@/constants/colors'
import { MapColors } from '@/constants/mapColors'
import type { Dimensions } from '@/domain/layout/geometry'

export type FillLevel = { fraction: number; color: string }

/** Sizes are in screen points. A storage shape without a `level` is not set up yet. */
export type ShapeProps = Dimensions & { level?: FillLevel }

export const shapeStyles = StyleSheet.create({
  body: { position: 'absolute', inset: 0, boxShadow: `2px 3px 0 ${MapColors.shadow}` },
  outline: { position: 'absolute', inset: 0, borderWidth: 1, borderColor: MapColors.steel },
  placeholder: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: Colors.primary,
    backgroundColor: Tones.success.surface,
  },
})
