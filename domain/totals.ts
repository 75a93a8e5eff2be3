import Big from 'big.js'

import { roundHalfUp, sumDecimals } from './decimal'
import type { Bin } from './types'
import { convertPoundsToTonnes } from './units'

const MIN_ROUNDED_TOTAL_BU = 10_000

export type StorageTotal = { currentBu: number; capacityBu: number }

export type GrainGroup = { grainType: string; bushels: number; bins: Bin[] }

export function calculateStorageTotal(bins: Bin[]): StorageTotal {
  return {
    currentBu: sumBushels(bins),
    capacityBu: bins.reduce((total, bin) => total + bin.capacityBu, 0),
  }
}

/** Tenths of a bushel are noise in a large farm's headline figure. */
export function roundFarmTotal(bushels: number): number {
  return bushels < MIN_ROUNDED_TOTAL_BU ? bushels : roundHalfUp(bushels, 0)
}

/** The bins that hold each grain, largest amount first. */
export function groupByGrain(bins: Bin[]): GrainGroup[] {
  const grainTypes = new Set(bins.flatMap((bin) => bin.grainType ?? []))
  return [...grainTypes]
    .map((grainType) => {
      const grainBins = bins.filter((bin) => bin.grainType === grainType)
      return { grainType, bushels: sumBushels(grainBins), bins: grainBins }
    })
    .sort((first, second) => second.bushels - first.bushels)
}

/** The bushel-weighted average over the bins whose moisture is known. */
export function calculateAverageMoisture(bins: Bin[]): number | null {
  const testedBu = sumBushels(bins.filter((bin) => bin.moisturePct !== null))
  if (testedBu === 0) return null
  return roundHalfUp(sumWeightedBushels(bins, 'moisturePct').div(testedBu), 4)
}

export function calculateTonnes(bins: Bin[]): number {
  return convertPoundsToTonnes(sumWeightedBushels(bins, 'testWeightLbPerBu'))
}

function sumBushels(bins: Bin[]): number {
  return sumDecimals(bins.map((bin) => bin.currentBu))
}

function sumWeightedBushels(bins: Bin[], factor: 'moisturePct' | 'testWeightLbPerBu'): Big {
  return bins.reduce((total, bin) => total.plus(Big(bin.currentBu).times(bin[factor] ?? 0)), Big(0))
}
