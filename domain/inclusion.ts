import { throwRejection } from './rejection'
import type { Bin, Schemas } from './types'

// A load dated before its bin's latest `setStock` may already be part of that amount.

type InclusionAnswer = Pick<
  Schemas['TruckloadCreate'],
  'isIncludedInAdjustment' | 'answeredSetStockTimes'
>

/** Names the set amounts that the user knew of, so the server asks again about a later one. */
export function createInclusionAnswer(
  isIncludedInAdjustment: boolean | null,
  bins: Bin[],
  binIds: (string | null)[],
): InclusionAnswer {
  if (isIncludedInAdjustment !== false) return { isIncludedInAdjustment }
  const answeredSetStockTimes = bins
    .filter((bin) => binIds.includes(bin.id))
    .flatMap((bin) => bin.lastSetStockClientTime ?? [])
  return { isIncludedInAdjustment, answeredSetStockTimes }
}

function precedesTime(occurredAt: string, time: string | null): boolean {
  return time !== null && Date.parse(occurredAt) < Date.parse(time)
}

export function resolveAffectsStock(
  bin: Bin,
  occurredAt: string,
  { isIncludedInAdjustment = null }: InclusionAnswer,
): boolean {
  if (isIncludedInAdjustment) return !precedesTime(occurredAt, bin.lastSetStockClientTime)
  if (isIncludedInAdjustment === null && precedesTime(occurredAt, bin.lastSetStockAt)) {
    throwRejection(
      'predatesAdjustment',
      `occurredAt ${occurredAt} precedes lastSetStockAt ${bin.lastSetStockAt}`,
      { binId: bin.id },
    )
  }
  return true
}
