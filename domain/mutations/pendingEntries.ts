import { isTruckload } from '../entries'
import { NO_WEIGHTS } from '../loadAmount'
import type { Adjustment, Bin, LedgerEntry, Truckload } from '../types'
import type { Mutation } from './types'

// The server assigns the real index. Until then the entry sorts after every accepted one.
export const PENDING_LEDGER_INDEX = 2 ** 31

type CommonFields = Omit<
  Adjustment,
  'id' | 'kind' | 'occurredAt' | 'grainType' | 'moisturePct' | 'affectsStock'
>
type TicketText = Pick<Truckload, 'ticketNo' | 'counterparty'>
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

/** The server stores blank text as null. */
export function normalizeTicketText({ ticketNo, counterparty }: Partial<TicketText>): TicketText {
  return { ticketNo: ticketNo || null, counterparty: counterparty || null }
}

export function createPendingLoad(mutation: Mutation, bin: Bin, fields: LoadFields): Truckload {
  return {
    ...createPendingEntry(mutation, bin),
    ...NO_WEIGHTS,
    kind: fields.direction === 'in' ? 'loadIn' : 'loadOut',
    moisturePct: null,
    note: '',
    status: 'active',
    voidReason: null,
    replacedById: null,
    transferId: null,
    transferCounterpart: null,
    ...fields,
    ...normalizeTicketText(fields),
  }
}

/** Each pending entry gets a higher `ledgerIndex` than the previous one. */
export function getNextLedgerIndex(entries: LedgerEntry[]): number {
  return PENDING_LEDGER_INDEX + entries.length
}

export function prependEntry(entries: LedgerEntry[], entry: LedgerEntry): LedgerEntry[] {
  return [{ ...entry, ledgerIndex: getNextLedgerIndex(entries) }, ...entries]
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
  const { id, binId, binName, ledgerIndex, bushels, resultingBu, affectsStock } = counterpart
  return {
    ...load,
    transferId: load.direction === 'out' ? load.id : id,
    transferCounterpart: { id, binId, binName, ledgerIndex, bushels, resultingBu, affectsStock },
  }
}
