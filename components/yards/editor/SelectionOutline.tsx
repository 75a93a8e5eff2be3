import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { Colors } from '@/constants/colors'
import { isStorageKind } from '@/domain/layout/elements'
import { isRoundKind } from '@/domain/layout/geometry'
import type { LayoutElement } from '@/domain/types'
import type { MapDrag } from '@/hooks/yards/useMapDrag'

import { ElementFrame } from '../map/ElementFrame'

const OUTLINE_GAP = 7
const HANDLE_SIZE = 20

type Props = { element: LayoutElement; scale: number; mapDrag: MapDrag }

/** Marks the selected element, and shows its new size while its handle is dragged. */
export function SelectionOutline({ element, scale, mapDrag }: Props): ReactNode {
  const { kind, width, height } = element
  const { drag, resizedShape } = mapDrag
  const borderRadius = OUTLINE_GAP + (isRoundKind(kind) ? (width * scale) / 2 : 0)

  const sizeStyle = useAnimatedStyle(() => {
    const size = resizedShape.get() ?? { width, height }
    return {
      right: (width - size.width) * scale - OUTLINE_GAP,
      bottom: (height - size.height) * scale - OUTLINE_GAP,
    }
  })

  return (
    <ElementFrame element={element} scale={scale} drag={drag} style={styles.frame}>
      <Animated.View style={[styles.box, sizeStyle]}>
        <View style={[styles.outline, { borderRadius }]} />
        {!isStorageKind(kind) && (
          <View style={[styles.handle, { top: kind === 'road' ? '50%' : '100%' }]} />
        )}
      </Animated.View>
    </ElementFrame>
  )
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  box: { position: 'absolute', left: -OUTLINE_GAP, top: -OUTLINE_GAP },
  outline: {
    position: 'absolute',
    inset: 0,
    // With this, iOS draws the border as a layer property instead of a bitmap.
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: Colors.primary,
  },
  handle: {
    position: 'absolute',
    left: '100%',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    marginLeft: -HANDLE_SIZE / 2 - 1,
    marginTop: -HANDLE_SIZE / 2,
    borderWidth: 3,
    borderColor: Colors.card,
    borderRadius: HANDLE_SIZE / 2,
    backgroundColor: Colors.primary,
  },
})
