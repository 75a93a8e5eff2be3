import { useState, type ReactNode } from 'react'
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native'

import { Radius, Size, Spacing } from '@/constants/layout'
import { MapColors } from '@/constants/mapColors'
import { convertToYardPoint, FIT_PADDING, fitCamera } from '@/domain/layout/camera'
import { findElementAt } from '@/domain/layout/elements'
import type { Bounds } from '@/domain/layout/geometry'
import type { LayoutElement, Yard } from '@/domain/types'

import { BinTouchTarget } from './BinTouchTarget'
import { getLayerTransform, mapStyles } from './map/mapLayer'
import { YardDrawing } from './map/YardDrawing'

const MIN_HEIGHT = 180
const MAX_ASPECT_RATIO = 1.15

type Props = {
  yard: Yard
  elements: LayoutElement[]
  contentBounds: Bounds
  onOpenBin: (binId: string) => void
  onOpenLayout: () => void
}

/** A still map, fitted to its content. It has no drag gesture, so the page scrolls over it. */
export function YardPreview({
  yard,
  elements,
  contentBounds,
  onOpenBin,
  onOpenLayout,
}: Props): ReactNode {
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * Spacing.page)
  const maxViewport = { left: 0, top: 0, right: width, bottom: width * MAX_ASPECT_RATIO }
  const { scale } = fitCamera(contentBounds, maxViewport)
  const contentHeight = (contentBounds.bottom - contentBounds.top) * scale
  const height = Math.max(MIN_HEIGHT, contentHeight + 2 * FIT_PADDING)
  const camera = fitCamera(contentBounds, { ...maxViewport, bottom: height })
  const binElements = elements.filter((element) => element.binId)

  // A near miss of a small bin still opens it. Overlapping hitSlops would not pick the nearest.
  function handleGroundPress({ nativeEvent }: GestureResponderEvent): void {
    const point = convertToYardPoint({ x: nativeEvent.locationX, y: nativeEvent.locationY }, camera)
    const binId = findElementAt(binElements, point, Size.touchTarget / scale)?.binId
    if (binId) onOpenBin(binId)
    else onOpenLayout()
  }

  return (
    <View
      style={[styles.map, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <View aria-hidden style={[mapStyles.layer, styles.drawing, getLayerTransform(camera)]}>
        <YardDrawing yard={yard} elements={elements} scale={scale} />
      </View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={handleGroundPress}
        style={StyleSheet.absoluteFill}
      />
      {binElements.map((element) => (
        <BinTouchTarget key={element.id} element={element} camera={camera} onPress={onOpenBin} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  map: {
    overflow: 'hidden',
    borderTopLeftRadius: Radius.card,
    borderTopRightRadius: Radius.card,
    backgroundColor: MapColors.outside,
  },
  drawing: { pointerEvents: 'none' },
})
