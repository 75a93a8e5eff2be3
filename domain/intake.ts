import { getAvailableBu } from './bins'
import { sortByName } from './collections'
import { subtractDecimals, sumDecimals } from './decimal'
import type { Bin } from './types'

export type BinIntake = { bin: Bin; availableBu: number; plannedBu: number }

export type IntakePlan = {
  intakeBu: number
  /** Most free space first, ties by name. */
  intakes: BinIntake[]
  /** The bushels that do not fit. */
  overflowBu: number
  remainingSpaceBu: number
}

export type IntakeScope = {
  mode: 'yard' | 'grain'
  yardId: string | undefined
  grainName: string | undefined
}

/** The bins that can take `grainName`: those that hold it, and empty ones. */
export function getBinsForGrain(bins: Bin[], grainName: string | null): Bin[] {
  return bins.filter((bin) => bin.grainType === grainName || bin.grainType === null)
}

export function getBinsInScope(bins: Bin[], { mode, yardId, grainName }: IntakeScope): Bin[] {
  if (mode === 'grain') return getBinsForGrain(bins, grainName ?? null)
  return bins.filter((bin) => bin.yardId === yardId)
}

export function planIntake(bins: Bin[], bushels: number): IntakePlan {
  const spaces = sortByName(bins)
    .map((bin) => ({ bin, availableBu: getAvailableBu(bin) }))
    .sort((first, second) => second.availableBu - first.availableBu)

  let remainingBu = bushels
  const intakes = spaces.map((space) => {
    const plannedBu = Math.min(space.availableBu, remainingBu)
    remainingBu = subtractDecimals(remainingBu, plannedBu)
    return { ...space, plannedBu }
  })
  const spaceBu = sumDecimals([...spaces.map((space) => space.availableBu), -bushels])
  return {
    intakeBu: bushels,
    intakes,
    overflowBu: remainingBu,
    remainingSpaceBu: Math.max(0, spaceBu),
  }
}
