import type { LayoutElement } from '../types'
import type { Point } from './geometry'

/** The snapped position of a drag. `elementId` is null for a new element from the palette. */
export type Drag = Point & {
  elementId: string | null
  isRowAligned: boolean
  isColumnAligned: boolean
  /** The finger has lifted, and the position is held until the move is stored. */
  isDropped: boolean
}

export function createDrag(
  elementId: string | null,
  position: Point,
  elements: LayoutElement[],
): Drag {
  'worklet'
  const others = elements.filter((element) => element.id !== elementId)
  return {
    ...position,
    elementId,
    isRowAligned: others.some((element) => element.y === position.y),
    isColumnAligned: others.some((element) => element.x === position.x),
    isDropped: false,
  }
}
