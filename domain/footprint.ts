import type { BinGeometry } from './capacity'
import { roundHalfUp } from './decimal'
import type { BinShape, ElementKind, LayoutElement } from './types'
import { convertLength } from './units'

export type Footprint = Pick<LayoutElement, 'kind' | 'width' | 'height'>

const KIND_BY_SHAPE = {
  roundFlat: 'roundBin',
  roundHopper: 'hopperBin',
  rectFlat: 'flatStorage',
} satisfies Record<BinShape, ElementKind>

/** Only storage elements have a shape. */
export const SHAPE_BY_KIND: Partial<Record<ElementKind, BinShape>> = {
  roundBin: 'roundFlat',
  hopperBin: 'roundHopper',
  flatStorage: 'rectFlat',
}

const MIN_SIZE_M = 0.01

/** The kind and size in metres that a bin's setup gives its layout element. */
export function calculateFootprint({ shape, unit, ...dimensions }: BinGeometry): Footprint {
  function convertToMetres(length: number | null | undefined): number {
    return Math.max(MIN_SIZE_M, roundHalfUp(convertLength(length ?? 0, unit, 'm'), 2))
  }

  const isRound = shape !== 'rectFlat'
  return {
    kind: KIND_BY_SHAPE[shape],
    width: convertToMetres(isRound ? dimensions.diameter : dimensions.length),
    height: convertToMetres(isRound ? dimensions.diameter : dimensions.width),
  }
}
