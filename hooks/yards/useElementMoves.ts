import { useState } from 'react'
import { shallow } from 'zustand/shallow'

import { findById } from '@/domain/collections'
import { createElementChange } from '@/domain/layout/changes'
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

/** Only a resize has dimensions, so undoing a move keeps a size that was typed in since. */
type Geometry = Pose & Partial<Dimensions>
type UndoEntry = { elementId: string; geometry: Geometry }

export type ElementMoves = {
  moveElement: (element: LayoutElement, position: Point) => Promise<void>
  rotateElement: (element: LayoutElement) => void
  resizeElement: (element: LayoutElement, shape: PositionedShape) => void
  undoMove: () => void
  canUndo: boolean
}

/** Moves, rotations and resizes, with their undo history. */
export function useElementMoves(yard: Yard, elements: LayoutElement[]): ElementMoves {
  const [history, setHistory] = useState<UndoEntry[]>([])
  const lastEntry = history.find((entry) => findById(elements, entry.elementId))

  async function saveElement(element: LayoutElement): Promise<void> {
    await submitChanges(yard.farmId, [createElementChange('updateElement', element)])
    playDropHaptic()
  }

  async function changeGeometry(element: LayoutElement, geometry: Geometry): Promise<void> {
    const changedElement = { ...element, ...geometry }
    if (shallow(element, changedElement)) return
    await saveElement(changedElement)
    const { id: elementId, x, y, rotation, width, height } = element
    const previousGeometry = { x, y, rotation, ...('width' in geometry && { width, height }) }
    setHistory((entries) => [{ elementId, geometry: previousGeometry }, ...entries])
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
      const element = findById(elements, lastEntry?.elementId)
      if (!lastEntry || !element) return
      // The element or the yard may have been resized since.
      const restored = { ...element, ...lastEntry.geometry }
      await saveElement({ ...restored, ...snapToYard(restored, restored, yard) })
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
