import { StyleSheet, type ViewStyle } from 'react-native'

import type { Camera } from '@/domain/layout/camera'

/**
 * Layout units per metre in the layer that the camera transforms. Each child is drawn at the
 * settled scale and scaled to these units, so at rest the two transforms cancel and it is crisp,
 * and a redraw needs no matching update on the UI thread.
 */
export const LAYER_SCALE = 20

export function getLayerTransform({ x, y, scale }: Camera): Pick<ViewStyle, 'transform'> {
  'worklet'
  return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / LAYER_SCALE }] }
}

export const mapStyles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top' },
})
