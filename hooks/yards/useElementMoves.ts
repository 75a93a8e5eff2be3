import { useState } from 'react'

import { findById } from '@/domain/collections'
import { createElementChange } from '@/domain/layout/changes'
import { getRotatedPose, type Pose } from '@/domain/layout/elements'
import { snapToYard, type Point } from '@/domain/layout/geometry'
import type { LayoutElement, Yard } from '@/domain/types'
import { submitChanges } from '@/store/changes'
import { playDropHaptic } from '@/utils/haptics'
import { showErrorToast, showToast } from '@/utils/toast'

import { useAction } from '../useAction'

type UndoEntry = { elementId: string; pose: Pose }

export type ElementMoves = {
  moveElement: (element: LayoutElement, position: Point) => Promise<void>
  rotateElement: (element: LayoutElement) => void
  undoMove: () => void
  canUndo: boolean
}

/** Moves and rotations, with their undo history. */
export function useElementMoves(yard: Yard, elements: LayoutElement[]): ElementMoves {
  const [history, setHistory] = useState<UndoEntry[]>([])
  const lastEntry = history.find((entry) => findById(elements, entry.elementId))

  async function savePose(element: LayoutElement, pose: Pose): Promise<void> {
    const change = createElementChange('updateElement', { ...element, ...pose })
    await submitChanges(yard.farmId, [change])
    playDropHaptic()
  }

  async function changePose(element: LayoutElement, pose: Pose): Promise<void> {
    const { id: elementId, x, y, rotation } = element
    if (pose.x === x && pose.y === y && pose.rotation === rotation) return
    await savePose(element, pose)
    setHistory((entries) => [{ elementId, pose: { x, y, rotation } }, ...entries])
  }

  function moveElement(element: LayoutElement, position: Point): Promise<void> {
    const pose = { ...snapToYard(position, element, yard), rotation: element.rotation }
    return changePose(element, pose).catch(showErrorToast)
  }

  function rotateElement(element: LayoutElement): void {
    const pose = getRotatedPose(element, yard)
    if (pose) changePose(element, pose).catch(showErrorToast)
    else showToast('error', 'No room to turn it', 'Make it shorter, or make the yard bigger.')
  }

  const undo = useAction(
    async () => {
      const element = findById(elements, lastEntry?.elementId)
      if (!lastEntry || !element) return
      // The element or the yard may have been resized since.
      const restored = { ...element, ...lastEntry.pose }
      await savePose(element, { ...lastEntry.pose, ...snapToYard(restored, restored, yard) })
      setHistory((entries) => entries.filter((entry) => entry !== lastEntry))
    },
    { onError: showErrorToast },
  )

  return { moveElement, rotateElement, undoMove: undo.run, canUndo: lastEntry !== undefined }
}
