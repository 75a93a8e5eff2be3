import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { findElementAt, isStorageKind } from '@/domain/layout/elements'
import type { Point } from '@/domain/layout/geometry'
import { findHandleAt, resizeToPoint } from '@/domain/layout/resize'
import type { LayoutElement, Yard } from '@/domain/types'

import type { ElementMoves } from './useElementMoves'
import type { ElementSelection } from './useElementSelection'
import type { MapDrag } from './useMapDrag'

/** More than half a touch target, because the handle is drawn just outside its corner. */
const HANDLE_RADIUS_RATIO = 0.7

export type ElementDragOptions = {
  yard: Yard
  elements: LayoutElement[]
  mapDrag: MapDrag
  selection: ElementSelection
  moves: ElementMoves
}

/** `offset` is from the finger to the element's centre, or to its handle when resizing. */
type DragTarget = { element: LayoutElement; offset: Point; isResizing: boolean }

/** Worklets. Points and lengths are in metres. */
type ElementDrag = {
  beginDrag: (point: Point, minHitSize: number) => void
  /** Returns false when the finger holds no element. */
  continueDrag: (point: Point) => boolean
  commitDrag: () => void
  resetDrag: () => void
}

/** Moves the element under one finger, or resizes the selected one by its handle. */
export function useElementDrag({
  yard,
  elements,
  mapDrag: { drag, resizedShape, updateDrag },
  selection: { selectedElement },
  moves: { moveElement, resizeElement },
}: ElementDragOptions): ElementDrag {
  const dragTarget = useSharedValue<DragTarget | null>(null)
  const resizable = selectedElement && !isStorageKind(selectedElement.kind) ? selectedElement : null

  async function saveDrop(element: LayoutElement, position: Point): Promise<void> {
    await moveElement(element, position)
    // The stored position renders first, so the element never jumps back.
    requestAnimationFrame(() => {
      if (drag.get()?.isDropped) drag.set(null)
    })
  }

  function beginDrag(point: Point, minHitSize: number): void {
    'worklet'
    const handlePoint =
      resizable && findHandleAt(resizable, point, minHitSize * HANDLE_RADIUS_RATIO)
    const element = handlePoint ? resizable : findElementAt(elements, point, minHitSize)
    if (!element) return
    const anchor = handlePoint ?? element
    const offset = { x: anchor.x - point.x, y: anchor.y - point.y }
    dragTarget.set({ element, offset, isResizing: handlePoint !== null })
  }

  function continueDrag(point: Point): boolean {
    'worklet'
    const target = dragTarget.get()
    if (!target) return false
    const { element, offset, isResizing } = target
    const anchor = { x: point.x + offset.x, y: point.y + offset.y }
    if (isResizing) resizedShape.set(resizeToPoint(element, anchor, yard) ?? resizedShape.get())
    else updateDrag(element.id, element, anchor)
    return true
  }

  function commitDrag(): void {
    'worklet'
    const element = dragTarget.get()?.element
    const shape = resizedShape.get()
    const drop = drag.get()
    if (element && shape) {
      scheduleOnRN(resizeElement, element, shape)
    } else if (element && drop?.elementId === element.id) {
      drag.set({ ...drop, isDropped: true })
      scheduleOnRN(saveDrop, element, drop)
    }
  }

  function resetDrag(): void {
    'worklet'
    if (dragTarget.get() && !drag.get()?.isDropped) drag.set(null)
    resizedShape.set(null)
    dragTarget.set(null)
  }

  return { beginDrag, continueDrag, commitDrag, resetDrag }
}
