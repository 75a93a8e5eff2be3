import { useState } from 'react'
import { shallow } from 'zustand/shallow'

import { findById } from '@/domain/collections'
import { createElementEditChange } from '@/domain/layout/changes'
import { getRotatedPose, type Pose } from '@/domain/layout/elements'
import {
  snapToYard,
  type Dimensions,
  type Point,
  type PositionedShape,
} from '@/domain/layout/geometry'
import type { LayoutElement, Yard } from '@/domain/types'
import { submitChanges } from '@/store/changes'
import { playDropHaptic } from '@/utils/haptics'
import { showErrorToast, showToast } from '@/utils/toast'

import { useAction } from '../useAction'

type Geometry = Pose & Partial<Dimensions>
type UndoEntry = { before: LayoutElement; after: LayoutElement }

export type ElementMoves = {
  moveElement: (element: LayoutElement, position: Point) => Promise<void>
  rotateElement: (element: LayoutElement) => void
  resizeElement: (element: LayoutElement, shape: PositionedShape) => void
  undoMove: () => void
  canUndo: boolean
}

/** A size that was typed in after the undone change is kept. */
function restoreGeometry(element: LayoutElement, { before, after }: UndoEntry): LayoutElement {
  const hasSameSize = element.width === after.width && element.height === after.height
  const { width, height } = hasSameSize ? before : element
  return { ...element, x: before.x, y: before.y, rotation: before.rotation, width, height }
}

/** Moves, rotations and resizes, with their undo history. */
export function useElementMoves(yard: Yard, elements: LayoutElement[]): ElementMoves {
  const [history, setHistory] = useState<UndoEntry[]>([])
  const lastEntry = history.find((entry) => findById(elements, entry.after.id))

  async function saveElement(element: LayoutElement, edited: LayoutElement): Promise<void> {
    await submitChanges(yard.farmId, [createElementEditChange(element, edited)])
    playDropHaptic()
  }

  async function changeGeometry(element: LayoutElement, geometry: Geometry): Promise<void> {
    const changedElement = { ...element, ...geometry }
    if (shallow(element, changedElement)) return
    await saveElement(element, changedElement)
    setHistory((entries) => [{ before: element, after: changedElement }, ...entries])
  }

  function moveElement(element: LayoutElement, position: Point): Promise<void> {
    const pose = { ...snapToYard(position, element, yard), rotation: element.rotation }
    return changeGeometry(element, pose).catch(showErrorToast)
  }

  function rotateElement(element: LayoutElement): void {
    const pose = getRotatedPose(element, yard)
    if (pose) changeGeometry(element, pose).catch(showErrorToast)
    else showToast('error', 'No room to turn it', 'Make it shorter, or make the yard bigger.')
  }

  function resizeElement(element: LayoutElement, shape: PositionedShape): void {
    changeGeometry(element, shape).catch(showErrorToast)
  }

  const undo = useAction(
    async () => {
      const element = findById(elements, lastEntry?.after.id)
      if (!lastEntry || !element) return
      const restored = restoreGeometry(element, lastEntry)
      // The element or the yard may have been resized since.
      await saveElement(element, { ...restored, ...snapToYard(restored, restored, yard) })
      setHistory((entries) => entries.filter((entry) => entry !== lastEntry))
    },
    { onError: showErrorToast },
  )

  return {
    moveElement,
    rotateElement,
    resizeElement,
    undoMove: undo.run,
    canUndo: lastEntry !== undefined,
  }
}
