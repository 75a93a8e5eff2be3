import { sumDecimals } from '../decimal'
import { isTruckload } from '../entries'
import { throwRejection } from '../rejection'
import type { LedgerEntry, Truckload } from '../types'

function followsLoad(entry: LedgerEntry, load: Truckload): boolean {
  return entry.binId === load.binId && entry.ledgerIndex > load.ledgerIndex
}

/** Adds `differenceBu` to the running balance of the entries that follow `load` in its ledger. */
export function shiftLaterBalances(
  entries: LedgerEntry[],
  load: Truckload,
  differenceBu: number,
): LedgerEntry[] {
  return entries.map((entry) =>
    followsLoad(entry, load)
      ? { ...entry, resultingBu: sumDecimals([entry.resultingBu, differenceBu]) }
      : entry,
  )
}

function checkBalance(load: Truckload, differenceBu: number, conflictingLoadId?: string): void {
  const resultingBu = sumDecimals([load.resultingBu, differenceBu])
  if (resultingBu >= 0) return
  throwRejection('insufficientStock', `resultingBu of load ${load.id} would be ${resultingBu}`, {
    binId: load.binId,
    shortfallBu: -resultingBu,
    conflictingLoadId,
  })
}

/** Rejects at the first load, from `load` onward, that a change of `differenceBu` invalidates. */
export function checkBalances(entries: LedgerEntry[], load: Truckload, differenceBu: number): void {
  if (load.direction === 'out') checkBalance(load, differenceBu)
  const laterLoads = entries
    .filter(isTruckload)
    .filter((entry) => entry.affectsStock && followsLoad(entry, load))
    .sort((first, second) => first.ledgerIndex - second.ledgerIndex)
  for (const laterLoad of laterLoads) {
    if (differenceBu > 0 && laterLoad.grainType !== load.grainType) {
      throwRejection('grainMismatch', `Load ${laterLoad.id} would follow ${load.grainType}`, {
        binId: load.binId,
        binGrainType: load.grainType,
        conflictingLoadId: laterLoad.id,
      })
    }
    checkBalance(laterLoad, differenceBu, laterLoad.id)
  }
}
