import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { createDrag, type Drag } from '@/domain/layout/drag'
import { snapToYard, type Point, type PositionedShape, type Shape } from '@/domain/layout/geometry'
import type { LayoutElement, Yard } from '@/domain/types'
import { playSnapHaptic } from '@/utils/haptics'

export type SharedDrag = SharedValue<Drag | null>

export type MapDrag = {
  drag: SharedDrag
  /** The selected element's outline while its handle is dragged. */
  resizedShape: SharedValue<PositionedShape | null>
  /** A worklet. Snaps `yardPoint`, and plays a haptic when the snapped position changes. */
  updateDrag: (elementId: string | null, shape: Shape, yardPoint: Point) => void
}

export function useMapDrag(yard: Yard, elements: LayoutElement[]): MapDrag {
  const drag = useSharedValue<Drag | null>(null)
  const resizedShape = useSharedValue<PositionedShape | null>(null)

  function updateDrag(elementId: string | null, shape: Shape, yardPoint: Point): void {
    'worklet'
    const position = snapToYard(yardPoint, shape, yard)
    const previousDrag = drag.get()
    const isSamePosition = previousDrag?.x === position.x && previousDrag.y === position.y
    if (isSamePosition && !previousDrag.isDropped) return
    drag.set(createDrag(elementId, position, elements))
    scheduleOnRN(playSnapHaptic)
  }

  return { drag, resizedShape, updateDrag }
}
