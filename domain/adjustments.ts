import type { Change } from './mutations/types'
import type { Stock } from './stock'
import type { Bin, LedgerEntry, Schemas } from './types'

type CommonFields = Pick<
  Schemas['SetStockCreate'],
  'id' | 'occurredAt' | 'expectedCurrentBu' | 'expectedGrainType'
>

/** The expected stock stops an adjustment that syncs after the bin has changed. */
function createCommonFields(id: string, { currentBu, grainType }: Bin): CommonFields {
  const occurredAt = new Date().toISOString()
  return { id, occurredAt, expectedCurrentBu: currentBu, expectedGrainType: grainType }
}

export function createSetStockChange(id: string, bin: Bin, stock: Stock): Change {
  const { currentBu, grainType, moisturePct } = stock
  const keepsMoisture = grainType === bin.grainType && moisturePct === bin.moisturePct
  const moisture = keepsMoisture ? { keepsMoisture } : { moisturePct }
  return {
    type: 'createAdjustment',
    binId: bin.id,
    body: { ...createCommonFields(id, bin), kind: 'setStock', currentBu, grainType, ...moisture },
  }
}

export function createSetMoistureChange(id: string, bin: Bin, moisturePct: number): Change {
  return {
    type: 'createAdjustment',
    binId: bin.id,
    body: { ...createCommonFields(id, bin), kind: 'setMoisture', moisturePct },
  }
}

/** The entries of a history, newest first, made since the bin last held `bushels`. */
export function getEntriesSinceAmount(entries: LedgerEntry[], bushels: number): LedgerEntry[] {
  const index = entries.findIndex((entry) => entry.resultingBu === bushels)
  // After a void or correction no entry has to mark that amount, so all of them are candidates.
  return index > 0 ? entries.slice(0, index) : entries
}
