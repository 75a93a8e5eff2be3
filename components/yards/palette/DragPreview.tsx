import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'

import { getDefaultShape } from '@/domain/layout/elements'
import type { ElementKind } from '@/domain/types'
import type { PaletteDrag } from '@/hooks/yards/usePaletteGesture'

import { ElementShape } from '../shapes/ElementShape'
import { shapeStyles } from '../shapes/shapeStyles'

type Props = { kind: ElementKind; scale: number; preview: SharedValue<PaletteDrag | null> }

/** The new element at its size on the map, under the finger. */
export function DragPreview({ kind, scale, preview }: Props): ReactNode {
  const shape = getDefaultShape(kind)
  const width = shape.width * scale
  const height = shape.height * scale

  const positionStyle = useAnimatedStyle(() => {
    const paletteDrag = preview.get()
    const isVisible = paletteDrag?.kind === kind
    const { x, y } = isVisible ? paletteDrag : { x: 0, y: 0 }
    return {
      opacity: isVisible ? 0.9 : 0,
      transform: [{ translateX: x - width / 2 }, { translateY: y - height / 2 }],
    }
  })

  return (
    <Animated.View style={[styles.preview, { width, height }, positionStyle]}>
      {kind === 'label' ? (
        <View style={[shapeStyles.body, shapeStyles.placeholder]} />
      ) : (
        <ElementShape kind={kind} width={width} height={height} />
      )}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
})
