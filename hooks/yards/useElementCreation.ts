import { randomUUID } from 'expo-crypto'

import { findById } from '@/domain/collections'
import { convertToYardPoint, getCenter } from '@/domain/layout/camera'
import { createBinCopyChange, createNewElementChange } from '@/domain/layout/changes'
import { getDefaultShape } from '@/domain/layout/elements'
import type { Point, Shape } from '@/domain/layout/geometry'
import { findAdjacentPosition, findFreePosition, YardFullError } from '@/domain/layout/placement'
import type { Change } from '@/domain/mutations/types'
import type { ElementKind, LayoutElement, Yard } from '@/domain/types'
import { submitChanges } from '@/store/changes'
import { playDropHaptic } from '@/utils/haptics'
import { showErrorToast } from '@/utils/toast'

import { useAction } from '../useAction'
import { useFarm } from '../useFarm'
import type { MapCamera } from './useMapCamera'

type Template = Shape & Partial<Pick<LayoutElement, 'text' | 'binId'>>

export type ElementCreation = {
  addElementAt: (kind: ElementKind, position: Point) => void
  addElementInView: (kind: ElementKind) => void
  duplicateElement: (element: LayoutElement) => void
}

export function useElementCreation(
  yard: Yard,
  camera: MapCamera,
  onCreated: (elementId: string) => void,
): ElementCreation {
  const { layoutElements, bins } = useFarm()

  async function createElement(template: Template, position: Point): Promise<void> {
    const element = { text: null, ...template, ...position, id: randomUUID(), yardId: yard.id }
    const changes: Change[] = [createNewElementChange(element)]
    const bin = findById(bins, template.binId)
    if (bin) {
      changes.push(
        createBinCopyChange(bin, bins, { id: randomUUID(), layoutElementId: element.id }),
      )
    }
    await submitChanges(yard.farmId, changes)
    playDropHaptic()
    onCreated(element.id)
  }

  // One at a time: a second tap before the first is stored would find the same free position.
  const createAtFreePosition = useAction(
    async (template: Template, position: Point | null) => {
      if (!position) throw new YardFullError(`Yard ${yard.id} has no free position`)
      await createElement(template, position)
      camera.revealShape({ ...template, ...position })
    },
    { onError: showErrorToast },
  )

  function addElementAt(kind: ElementKind, position: Point): void {
    createElement(getDefaultShape(kind), position).catch(showErrorToast)
  }

  function addElementInView(kind: ElementKind): void {
    const shape = getDefaultShape(kind)
    const center = convertToYardPoint(getCenter(camera.viewport), camera.settledCamera)
    void createAtFreePosition.run(shape, findFreePosition(yard, layoutElements, shape, center))
  }

  function duplicateElement(element: LayoutElement): void {
    const position = findAdjacentPosition(yard, layoutElements, element, element)
    void createAtFreePosition.run(element, position)
  }

  return { addElementAt, addElementInView, duplicateElement }
}
