import type { Change } from './mutations/types'
import type { Stock } from './stock'
import type { Bin, LedgerEntry } from './types'

export function createSetStockChange(id: string, bin: Bin, stock: Stock): Change {
  const { currentBu, grainType, moisturePct } = stock
  const occurredAt = new Date().toISOString()
  const body = { id, occurredAt, currentBu, grainType, moisturePct }
  return {
    type: 'createAdjustment',
    binId: bin.id,
    body: { ...body, kind: 'setStock', expectedCurrentBu: bin.currentBu },
  }
}

export function createSetMoistureChange(id: string, bin: Bin, moisturePct: number): Change {
  const occurredAt = new Date().toISOString()
  return {
    type: 'createAdjustment',
    binId: bin.id,
    body: { id, occurredAt, kind: 'setMoisture', moisturePct },
  }
}

/** The entries of a history, newest first, made since the bin last held `bushels`. */
export function getEntriesSinceAmount(entries: LedgerEntry[], bushels: number): LedgerEntry[] {
  const index = entries.findIndex((entry) => entry.resultingBu === bushels)
  // After a void or correction no entry has to mark that amount, so all of them are candidates.
  return index > 0 ? entries.slice(0, index) : entries
}
