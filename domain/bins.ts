import { roundHalfUp, subtractDecimals } from './decimal'
import { findGrainType } from './grainTypes'
import { MAX_NAME_LENGTH } from './limits'
import type { Bin, GrainType } from './types'

export const DEFAULT_TEST_WEIGHT = 60

type FillLevel = Pick<Bin, 'currentBu' | 'capacityBu'>

export function getAvailableBu({ currentBu, capacityBu }: FillLevel): number {
  return Math.max(0, subtractDecimals(capacityBu, currentBu))
}

export function getFillFraction({ currentBu, capacityBu }: FillLevel): number {
  return capacityBu === 0 ? 0 : currentBu / capacityBu
}

/** A whole percentage that is 0 only when empty and 100 only when full. */
export function getFillPct(level: FillLevel): number {
  const fraction = getFillFraction(level)
  if (fraction === 0 || fraction === 1) return fraction * 100
  return Math.min(99, Math.max(1, Math.round(fraction * 100)))
}

/** The divisor for a weighed load of `grainName` at this bin. */
export function getTestWeight(bin: Bin, grainName: string, grainTypes: GrainType[]): number {
  if (bin.grainType === grainName) return bin.testWeightLbPerBu
  return findGrainType(grainTypes, grainName)?.defaultTestWeight ?? bin.testWeightLbPerBu
}

export function getDryLimitPct(bin: Bin, grainTypes: GrainType[]): number | null {
  return grainTypes.find((grainType) => grainType.name === bin.grainType)?.dryLimitPct ?? null
}

/** Compares the moisture as it is displayed, so "14.5%" is never above a limit of 14.5%. */
export function isAboveDry(bin: Bin, grainTypes: GrainType[]): boolean {
  const dryLimitPct = getDryLimitPct(bin, grainTypes)
  if (bin.moisturePct === null || dryLimitPct === null) return false
  return roundHalfUp(bin.moisturePct, 1) > dryLimitPct
}

/** The next unused name in the series of `baseName`: "Bin 3" gives "Bin 9" when 8 exists. */
export function getNextBinName(bins: Bin[], baseName = 'Bin 0'): string {
  const { prefix, number: baseNumber } = splitBinName(baseName)
  const usedNumbers = bins
    .map((bin) => splitBinName(bin.name))
    .filter((parts) => parts.prefix === prefix)
    .map((parts) => parts.number)
  const suffix = String(Math.max(baseNumber, ...usedNumbers) + 1)
  return [...prefix].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix
}

function splitBinName(name: string): { prefix: string; number: number } {
  const digits = /\d{1,6}$/.exec(name)
  if (!digits) return { prefix: `${name} `, number: 1 }
  return { prefix: name.slice(0, digits.index), number: Number(digits[0]) }
}
