import Big from 'big.js'

import { roundHalfUp } from './decimal'
import { DIMENSION_RANGES } from './limits'
import { throwRejection } from './rejection'
import type { BinShape, LengthUnit } from './types'
import { convertLength } from './units'

export const BUSHELS_PER_CUBIC_FOOT = 0.8036

export type Dimension = 'diameter' | 'length' | 'width' | 'eaveHeight' | 'coneHeight'

export type BinGeometry = { shape: BinShape; unit: LengthUnit } & {
  [Name in Dimension]?: number | null
}

export function getDimensionFt(geometry: BinGeometry, dimension: Dimension): Big {
  const value = geometry[dimension] ?? 0
  const { min, max } = DIMENSION_RANGES[geometry.unit]
  if (value < min || value > max) {
    throwRejection('invalidField', `${dimension} ${value} is outside ${min} to ${max}`, {
      field: dimension,
    })
  }
  return convertLength(value, geometry.unit, 'ft')
}

export function calculateFloorAreaFt2(geometry: BinGeometry): Big {
  if (geometry.shape === 'rectFlat') {
    return getDimensionFt(geometry, 'length').times(getDimensionFt(geometry, 'width'))
  }
  return getDimensionFt(geometry, 'diameter').div(2).pow(2).times(Math.PI)
}

/** The depth that a full bin's grain would have on a flat floor: a cone counts one third. */
export function calculateFullDepthFt(geometry: BinGeometry): Big {
  const eaveHeight = getDimensionFt(geometry, 'eaveHeight')
  if (geometry.shape !== 'roundHopper') return eaveHeight
  return eaveHeight.plus(getDimensionFt(geometry, 'coneHeight').div(3))
}

/** The level-full capacity in whole bushels. */
export function calculateCapacity(geometry: BinGeometry): number {
  const volumeFt3 = calculateFloorAreaFt2(geometry).times(calculateFullDepthFt(geometry))
  const capacityBu = roundHalfUp(Big(volumeFt3).times(BUSHELS_PER_CUBIC_FOOT), 0)
  if (capacityBu === 0) {
    throwRejection('invalidField', 'capacityBu rounds to 0', { field: 'capacityBu' })
  }
  return capacityBu
}
