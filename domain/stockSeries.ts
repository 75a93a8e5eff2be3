import { isTruckload } from './entries'
import type { LedgerEntry } from './types'

export type StockPoint = { time: number; bushels: number }

/** The amount after each active entry of a history (newest first), oldest point first. */
export function createStockSeries(entries: LedgerEntry[]): StockPoint[] {
  const activeEntries = entries.filter((entry) => !isTruckload(entry) || entry.status === 'active')
  let time = -Infinity
  return activeEntries.reverse().map((entry) => {
    // A back-dated entry changes the amount where the ledger has it, so time never runs back.
    time = Math.max(time, Date.parse(entry.occurredAt))
    return { time, bushels: entry.resultingBu }
  })
}
