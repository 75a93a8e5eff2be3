import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { Size } from '@/constants/layout'
import { constrainCamera, convertToYardPoint, zoomCamera } from '@/domain/layout/camera'
import { findElementAt } from '@/domain/layout/elements'
import type { Point } from '@/domain/layout/geometry'
import type { LayoutElement, Yard } from '@/domain/types'

import type { ElementSelection } from './useElementSelection'
import type { MapCamera } from './useMapCamera'
import type { MapDrag } from './useMapDrag'

/** A finger that travels less than this is a tap or a long press. */
export const DRAG_THRESHOLD = 8
const LONG_PRESS_DURATION_MS = 400

export type CanvasOptions = {
  yard: Yard
  elements: LayoutElement[]
  camera: MapCamera
  mapDrag: MapDrag
  isEditable: boolean
  selection: ElementSelection
  onMove: (element: LayoutElement, position: Point) => Promise<void>
}

/** `offset` is from the finger to the element's centre, in metres. */
type DragTarget = { element: LayoutElement; offset: Point }

/**
 * Every gesture on the map. Android delivers no touch outside a parent's bounds, so the elements
 * have no handlers: this one hit-tests them. The callbacks run on the UI thread.
 */
export function useCanvasGesture({
  yard,
  elements,
  camera: { liveCamera, viewport, settleCamera },
  mapDrag: { drag, updateDrag },
  isEditable,
  selection: { handleTap, selectElement },
  onMove,
}: CanvasOptions): ComposedGesture {
  const dragTarget = useSharedValue<DragTarget | null>(null)

  async function saveDrop(element: LayoutElement, position: Point): Promise<void> {
    await onMove(element, position)
    // The stored position renders first, so the element never jumps back.
    requestAnimationFrame(() => {
      if (drag.get()?.isDropped) drag.set(null)
    })
  }

  function findTouchedElement(screenPoint: Point): LayoutElement | null {
    'worklet'
    const camera = liveCamera.get()
    const yardPoint = convertToYardPoint(screenPoint, camera)
    return findElementAt(elements, yardPoint, Size.touchTarget / camera.scale)
  }

  function cancelDrag(): void {
    'worklet'
    if (dragTarget.get()) drag.set(null)
    dragTarget.set(null)
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    .onBegin((event) => {
      const element = isEditable ? findTouchedElement(event) : null
      const { x, y } = convertToYardPoint(event, liveCamera.get())
      dragTarget.set(element && { element, offset: { x: element.x - x, y: element.y - y } })
    })
    .onChange((event) => {
      if (event.numberOfPointers > 1) cancelDrag()
      const camera = liveCamera.get()
      const target = dragTarget.get()
      if (target) {
        const { element, offset } = target
        const { x, y } = convertToYardPoint(event, camera)
        updateDrag(element.id, element, { x: x + offset.x, y: y + offset.y })
      } else {
        const pannedCamera = { ...camera, x: camera.x + event.changeX, y: camera.y + event.changeY }
        liveCamera.set(constrainCamera(pannedCamera, viewport, yard))
      }
    })
    .onEnd((_event, isCompleted) => {
      const target = dragTarget.get()
      const drop = drag.get()
      if (isCompleted && target && drop) {
        drag.set({ ...drop, isDropped: true })
        scheduleOnRN(saveDrop, target.element, { x: drop.x, y: drop.y })
      } else {
        cancelDrag()
        scheduleOnRN(settleCamera, liveCamera.get())
      }
    })

  const pinch = Gesture.Pinch()
    .onChange((event) => {
      // When one finger lifts, iOS moves the focal point to the other.
      if (event.numberOfPointers < 2) return
      cancelDrag()
      const focalPoint = { x: event.focalX, y: event.focalY }
      const camera = zoomCamera(liveCamera.get(), focalPoint, event.scaleChange, yard)
      liveCamera.set(constrainCamera(camera, viewport, yard))
    })
    .onEnd(() => {
      scheduleOnRN(settleCamera, liveCamera.get())
    })

  const longPress = Gesture.LongPress()
    .enabled(isEditable)
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      const element = findTouchedElement(event)
      if (element) scheduleOnRN(selectElement, element)
    })

  const tap = Gesture.Tap()
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      scheduleOnRN(handleTap, findTouchedElement(event))
    })

  return Gesture.Race(Gesture.Simultaneous(pan, pinch, longPress), tap)
}
