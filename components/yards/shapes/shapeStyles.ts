import { StyleSheet } from 'react-native'

import { Colors, Tones } from '@/constants/colors'
import { MapColors } from '@/constants/mapColors'
import type { Dimensions } from '@/domain/layout/geometry'

/** The size on screen from which a bin shows its fill as text. */
export const MIN_SIZE_FOR_DETAIL = 42

export type FillLevel = { fraction: number; color: string }

/** Sizes are in screen points. A storage shape without a `level` is not set up yet. */
export type ShapeProps = Dimensions & { level?: FillLevel }

export const shapeStyles = StyleSheet.create({
  // An offset view, because on iOS each boxShadow is a masked layer that renders offscreen.
  shadow: {
    position: 'absolute',
    left: 2,
    top: 3,
    right: -2,
    bottom: -3,
    backgroundColor: MapColors.shadow,
  },
  body: { position: 'absolute', inset: 0 },
  outline: {
    position: 'absolute',
    overflow: 'hidden',
    inset: -0.5,
    borderWidth: 1,
    borderColor: MapColors.steel,
  },
  placeholder: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: Colors.primary,
    backgroundColor: Tones.success.surface,
  },
})
