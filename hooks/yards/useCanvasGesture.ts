import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'

import { Size } from '@/constants/layout'
import { constrainCamera, convertToYardPoint, zoomCamera } from '@/domain/layout/camera'
import { findElementAt } from '@/domain/layout/elements'
import type { Point } from '@/domain/layout/geometry'
import type { LayoutElement } from '@/domain/types'

import { useElementDrag, type ElementDragOptions } from './useElementDrag'
import type { MapCamera } from './useMapCamera'

/** A finger that travels less than this is a tap or a long press. */
export const DRAG_THRESHOLD = 8
const LONG_PRESS_DURATION_MS = 400

export type CanvasOptions = ElementDragOptions & { camera: MapCamera; isEditable: boolean }

/**
 * Every gesture on the map. Android delivers no touch outside a parent's bounds, so the elements
 * have no handlers: this one hit-tests them.
 */
export function useCanvasGesture(options: CanvasOptions): ComposedGesture {
  const { yard, elements, isEditable } = options
  const { liveCamera, viewport, settleCamera } = options.camera
  const { handleTap, selectElement } = options.selection
  const { beginDrag, continueDrag, commitDrag, resetDrag } = useElementDrag(options)

  function findTouchedElement(screenPoint: Point): LayoutElement | null {
    'worklet'
    const camera = liveCamera.get()
    const yardPoint = convertToYardPoint(screenPoint, camera)
    return findElementAt(elements, yardPoint, Size.touchTarget / camera.scale)
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    .onBegin((event) => {
      'worklet'
      const camera = liveCamera.get()
      if (isEditable) beginDrag(convertToYardPoint(event, camera), Size.touchTarget / camera.scale)
    })
    .onChange((event) => {
      'worklet'
      if (event.numberOfPointers > 1) resetDrag()
      const camera = liveCamera.get()
      if (continueDrag(convertToYardPoint(event, camera))) return
      const pannedCamera = { ...camera, x: camera.x + event.changeX, y: camera.y + event.changeY }
      liveCamera.set(constrainCamera(pannedCamera, viewport, yard))
    })
    .onEnd((_event, isCompleted) => {
      'worklet'
      if (isCompleted) commitDrag()
      scheduleOnRN(settleCamera, liveCamera.get())
    })
    .onFinalize(resetDrag)

  const pinch = Gesture.Pinch()
    .onChange((event) => {
      'worklet'
      // When one finger lifts, iOS moves the focal point to the other.
      if (event.numberOfPointers < 2) return
      resetDrag()
      const focalPoint = { x: event.focalX, y: event.focalY }
      const camera = zoomCamera(liveCamera.get(), focalPoint, event.scaleChange, yard)
      liveCamera.set(constrainCamera(camera, viewport, yard))
    })
    .onEnd(() => {
      'worklet'
      scheduleOnRN(settleCamera, liveCamera.get())
    })

  const longPress = Gesture.LongPress()
    .enabled(isEditable)
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      'worklet'
      const element = findTouchedElement(event)
      if (element) scheduleOnRN(selectElement, element)
    })

  const tap = Gesture.Tap()
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      'worklet'
      scheduleOnRN(handleTap, findTouchedElement(event))
    })

  return Gesture.Race(Gesture.Simultaneous(pan, pinch, longPress), tap)
}
