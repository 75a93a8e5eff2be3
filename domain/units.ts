import Big from 'big.js'

import { roundHalfUp } from './decimal'
import type { LengthUnit } from './types'

const METRES_PER_UNIT = { ft: 0.3048, m: 1 }
export const KILOGRAMS_PER_POUND = 0.45359237

export function convertLength(length: number, fromUnit: LengthUnit, toUnit: LengthUnit): Big {
  return Big(length).times(METRES_PER_UNIT[fromUnit]).div(METRES_PER_UNIT[toUnit])
}

export function convertPoundsToTonnes(pounds: Big): number {
  return roundHalfUp(pounds.times(KILOGRAMS_PER_POUND).div(1000), 1)
}
