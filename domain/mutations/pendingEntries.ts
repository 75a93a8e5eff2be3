import { isTruckload } from '../entries'
import { NO_WEIGHTS } from '../loadAmount'
import type { Adjustment, Bin, LedgerEntry, Truckload } from '../types'
import type { Mutation } from './types'

// The server assigns the real index. Until then the entry sorts after every accepted one.
const PENDING_LEDGER_INDEX = Number.MAX_SAFE_INTEGER

type CommonFields = Omit<
  Adjustment,
  'id' | 'kind' | 'occurredAt' | 'grainType' | 'moisturePct' | 'affectsStock'
>
type LoadFields = Partial<Truckload> &
  Pick<Truckload, 'id' | 'direction' | 'grainType' | 'bushels' | 'occurredAt' | 'affectsStock'>

export function createPendingEntry(mutation: Mutation, bin: Bin): CommonFields {
  return {
    farmId: mutation.farmId,
    binId: bin.id,
    binName: bin.name,
    ledgerIndex: PENDING_LEDGER_INDEX,
    resultingBu: bin.currentBu,
    createdAt: mutation.createdAt,
    loggedBy: mutation.userId,
    loggedByName: mutation.userName,
    isPending: true,
  }
}

export function createPendingLoad(mutation: Mutation, bin: Bin, fields: LoadFields): Truckload {
  return {
    ...createPendingEntry(mutation, bin),
    ...NO_WEIGHTS,
    kind: fields.direction === 'in' ? 'loadIn' : 'loadOut',
    moisturePct: null,
    ticketNo: null,
    note: '',
    counterparty: null,
    status: 'active',
    voidReason: null,
    replacedById: null,
    transferId: null,
    transferCounterpart: null,
    ...fields,
  }
}

/** Changes the matching entries, and the copies of them that transfers hold as counterparts. */
export function updateEntries(
  entries: LedgerEntry[],
  isMatch: (entry: Pick<LedgerEntry, 'id' | 'binId'>) => boolean,
  changes: Partial<Pick<LedgerEntry, 'binName' | 'affectsStock'>>,
): LedgerEntry[] {
  return entries.map((entry) => {
    if (isMatch(entry)) return { ...entry, ...changes }
    if (isTruckload(entry) && entry.transferCounterpart && isMatch(entry.transferCounterpart)) {
      return { ...entry, transferCounterpart: { ...entry.transferCounterpart, ...changes } }
    }
    return entry
  })
}

export function linkTransferLoad(load: Truckload, counterpart: Truckload): Truckload {
  const { id, binId, binName, bushels, affectsStock } = counterpart
  return {
    ...load,
    transferId: load.direction === 'out' ? load.id : id,
    transferCounterpart: { id, binId, binName, bushels, affectsStock },
  }
}
