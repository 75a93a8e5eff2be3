import { getNextBinName } from '../bins'
import { getChangedFields } from '../changedFields'
import type { Change } from '../mutations/types'
import type { Bin, LayoutElement } from '../types'

export function createNewElementChange(element: Omit<LayoutElement, 'binId'>): Change {
  const { id, yardId, kind, x, y, rotation, width, height, text } = element
  const body = { yardId, kind, x, y, rotation, width, height, text }
  return { type: 'createElement', elementId: id, body }
}

/** Sends only what changed. The position and rotation count as one value. */
export function createElementEditChange(element: LayoutElement, edited: LayoutElement): Change {
  const { x, y, rotation, width, height, text } = edited
  const hasMoved = x !== element.x || y !== element.y || rotation !== element.rotation
  const body = {
    ...(hasMoved && { x, y, rotation }),
    ...getChangedFields(element, { width, height, text }),
  }
  return { type: 'updateElement', elementId: element.id, body }
}

/** Copies the setup of `bin`, but not its grain or notes, under the next name in its series. */
export function createBinCopyChange(
  bin: Bin,
  farmBins: Bin[],
  ids: { id: string; layoutElementId: string },
): Change {
  const { shape, unit, diameter, length, width, eaveHeight, coneHeight, ratedCapacityBu } = bin
  const setup = { shape, unit, diameter, length, width, eaveHeight, coneHeight, ratedCapacityBu }
  const name = getNextBinName(farmBins, bin.name)
  return { type: 'createBin', yardId: bin.yardId, body: { ...ids, ...setup, name } }
}
