import type { ReactNode } from 'react'
import type { ViewProps, ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import type { LayoutElement } from '@/domain/types'
import type { SharedDrag } from '@/hooks/yards/useMapDrag'

import { LAYER_SCALE } from './mapLayer'

export type ElementFrameProps = { element: LayoutElement; scale: number; drag?: SharedDrag }

type Props = ElementFrameProps & ViewProps

/** A box with the element's position, size and rotation. It follows a drag on the UI thread. */
export function ElementFrame({ element, scale, drag, style, ...viewProps }: Props): ReactNode {
  const { id, x, y } = element
  const width = element.width * scale
  const height = element.height * scale

  // Reanimated compares styles shallowly: with a transform array it would update every element.
  const positionStyle = useAnimatedStyle(() => {
    const currentDrag = drag?.get()
    const position = currentDrag?.elementId === id ? currentDrag : { x, y }
    return { left: position.x * LAYER_SCALE, top: position.y * LAYER_SCALE }
  })
  const boxStyle: ViewStyle = {
    position: 'absolute',
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
    transform: [{ scale: LAYER_SCALE / scale }, { rotate: `${element.rotation}deg` }],
  }

  return <Animated.View style={[boxStyle, style, positionStyle]} {...viewProps} />
}
