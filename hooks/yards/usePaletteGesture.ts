import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import type { SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { convertToScreenPoint, convertToYardPoint } from '@/domain/layout/camera'
import { getDefaultShape } from '@/domain/layout/elements'
import type { Point } from '@/domain/layout/geometry'
import type { ElementKind } from '@/domain/types'

import { DRAG_THRESHOLD } from './useCanvasGesture'
import type { MapCamera } from './useMapCamera'
import type { MapDrag } from './useMapDrag'

/** What is being dragged from the palette, and its centre on the screen. */
export type PaletteDrag = Point & { kind: ElementKind }

export type PaletteGestureOptions = {
  camera: MapCamera
  mapDrag: MapDrag
  preview: SharedValue<PaletteDrag | null>
  /** A release below this screen coordinate adds nothing. */
  paletteTop: number
  onDrop: (kind: ElementKind, position: Point) => void
}

/** Drags a new element from its tile. The canvas fills the window, so their coordinates match. */
export function usePaletteGesture(
  kind: ElementKind,
  {
    camera: { liveCamera },
    mapDrag: { drag, updateDrag },
    preview,
    paletteTop,
    onDrop,
  }: PaletteGestureOptions,
): PanGesture {
  const shape = getDefaultShape(kind)

  return Gesture.Pan()
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .onUpdate((event) => {
      'worklet'
      const camera = liveCamera.get()
      const touchPoint = { x: event.absoluteX, y: event.absoluteY }
      if (touchPoint.y < paletteTop) updateDrag(null, shape, convertToYardPoint(touchPoint, camera))
      else drag.set(null)
      const snappedPoint = drag.get()
      preview.set({
        kind,
        ...(snappedPoint ? convertToScreenPoint(snappedPoint, camera) : touchPoint),
      })
    })
    .onEnd((_event, isCompleted) => {
      'worklet'
      const drop = drag.get()
      if (isCompleted && drop?.elementId === null)
        scheduleOnRN(onDrop, kind, { x: drop.x, y: drop.y })
      drag.set(null)
      preview.set(null)
    })
}
