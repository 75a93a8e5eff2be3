import { findById } from './collections'
import type { Change, ChangeOf } from './mutations/types'
import { throwRejection } from './rejection'
import type { Bin } from './types'

// A load dated before its bin's latest `setStock` may already be part of that amount.

type LoadChange = ChangeOf<'createLoad' | 'createTransfer' | 'correctLoad'>

export function isLoadChange(change: Change): change is LoadChange {
  return ['createLoad', 'createTransfer', 'correctLoad'].includes(change.type)
}

function getBinIds(change: LoadChange): string[] {
  if (change.type === 'createTransfer') return [change.binId, change.body.destinationBinId]
  return [change.type === 'createLoad' ? change.binId : change.load.binId]
}

/** A "No" names the set amounts that the user knew of, so the server asks about a later one. */
export function addInclusionAnswer<Load extends LoadChange>(
  change: Load,
  isIncludedInAdjustment: boolean | null,
  bins: Bin[],
): Load {
  const knownTimes = getBinIds(change).flatMap(
    (binId) => findById(bins, binId)?.lastSetStockClientTime ?? [],
  )
  const answeredSetStockTimes = isIncludedInAdjustment === false ? knownTimes : undefined
  return { ...change, body: { ...change.body, isIncludedInAdjustment, answeredSetStockTimes } }
}

function precedesTime(occurredAt: string, time: string | null): boolean {
  return time !== null && Date.parse(occurredAt) < Date.parse(time)
}

export function resolveAffectsStock(
  bin: Bin,
  occurredAt: string,
  { isIncludedInAdjustment = null }: LoadChange['body'],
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
