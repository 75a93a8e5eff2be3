import { isTruckload } from './entries'
import { PENDING_LEDGER_INDEX } from './mutations/pendingEntries'
import type { LedgerEntry } from './types'

export type StockPoint = { time: number; bushels: number }

/** The correction of an old load is cached before the pages between it and the newest entries. */
function dropEntriesAfterGap(entries: LedgerEntry[]): LedgerEntry[] {
  const gapIndex = entries.findIndex((entry, index) => {
    const newerIndex = entries[index - 1]?.ledgerIndex ?? PENDING_LEDGER_INDEX
    return newerIndex < PENDING_LEDGER_INDEX && newerIndex > entry.ledgerIndex + 1
  })
  return gapIndex === -1 ? entries : entries.slice(0, gapIndex)
}

/** The amount after each active entry of a history (newest first), oldest point first. */
export function createStockSeries(entries: LedgerEntry[]): StockPoint[] {
  const activeEntries = dropEntriesAfterGap(entries).filter(
    (entry) => !isTruckload(entry) || entry.status === 'active',
  )
  let time = -Infinity
  return activeEntries.reverse().map((entry) => {
    // A back-dated entry changes the amount where the ledger has it, so time never runs back.
    time = Math.max(time, Date.parse(entry.occurredAt))
    return { time, bushels: entry.resultingBu }
  })
}
