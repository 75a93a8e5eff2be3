import { getNextBinName } from '../bins'
import type { Change, ChangeOf } from '../mutations/types'
import type { Bin, LayoutElement } from '../types'

type ElementChangeType = 'createElement' | 'updateElement'

export function createElementChange(
  type: ElementChangeType,
  { id, yardId, kind, x, y, rotation, width, height, text }: Omit<LayoutElement, 'binId'>,
): ChangeOf<ElementChangeType> {
  return { type, elementId: id, body: { yardId, kind, x, y, rotation, width, height, text } }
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
