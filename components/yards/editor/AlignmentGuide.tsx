import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { Colors } from '@/constants/colors'
import { convertToScreenPoint, type Camera } from '@/domain/layout/camera'
import type { SharedDrag } from '@/hooks/yards/useMapDrag'

const THICKNESS = 2

type Props = { direction: 'row' | 'column'; drag: SharedDrag; camera: SharedValue<Camera> }

/** A dashed line across the screen while the dragged element lines up with another. */
export function AlignmentGuide({ direction, drag, camera }: Props): ReactNode {
  const { width, height } = useWindowDimensions()
  const isRow = direction === 'row'

  const guideStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get()
    const isAligned = isRow ? currentDrag?.isRowAligned : currentDrag?.isColumnAligned
    const { x, y } = convertToScreenPoint(currentDrag ?? { x: 0, y: 0 }, camera.get())
    return {
      opacity: isAligned ? 1 : 0,
      transform: [{ translateX: isRow ? 0 : x }, { translateY: isRow ? y : 0 }],
    }
  })

  return (
    <Animated.View style={[styles.guide, guideStyle]}>
      <Svg width={isRow ? width : THICKNESS} height={isRow ? THICKNESS : height}>
        <Path
          d={isRow ? `M0 1H${width}` : `M1 0V${height}`}
          stroke={Colors.primary}
          strokeDasharray="5 5"
        />
      </Svg>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', left: -THICKNESS / 2, top: -THICKNESS / 2, pointerEvents: 'none' },
})
