import { sumDecimals } from '../decimal'
import { throwRejection } from '../rejection'
import type { LedgerEntry, Truckload } from '../types'

/** Adds `differenceBu` to the running balance of the entries that follow `load` in its ledger. */
export function shiftLaterBalances(
  entries: LedgerEntry[],
  load: Truckload,
  differenceBu: number,
): LedgerEntry[] {
  return entries.map((entry) => {
    if (entry.binId !== load.binId || entry.ledgerIndex <= load.ledgerIndex) return entry
    return { ...entry, resultingBu: sumDecimals([entry.resultingBu, differenceBu]) }
  })
}

/** Rejects at the first load that a change leaves without enough stock. */
export function checkBalances(entries: LedgerEntry[]): void {
  const conflictingLoad = entries.findLast(
    (entry) => entry.kind === 'loadOut' && entry.affectsStock && entry.resultingBu < 0,
  )
  if (!conflictingLoad) return
  const { id, binId, resultingBu } = conflictingLoad
  throwRejection('insufficientStock', `resultingBu of load ${id} would be ${resultingBu}`, {
    binId,
    shortfallBu: -resultingBu,
    conflictingLoadId: id,
  })
}
