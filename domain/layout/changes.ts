import { getNextBinName } from '../bins'
import { getChangedFields } from '../changedFields'
import type { Change } from '../mutations/types'
import type { Bin, LayoutElement } from '../types'

export function createNewElementChange(element: Omit<LayoutElement, 'binId'>): Change {
  const { id, yardId, kind, x, y, rotation, width, height, text } = element
  const body = { yardId, kind, x, y, rotation, width, height, text }
  return { type: 'createElement', elementId: id, body }
}

/** The position is always sent whole, and the size and text only if they changed. */
export function createElementEditChange(element: LayoutElement, edited: LayoutElement): Change {
  const { x, y, rotation, width, height, text } = edited
  const body = { x, y, rotation, ...getChangedFields(element, { width, height, text }) }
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
