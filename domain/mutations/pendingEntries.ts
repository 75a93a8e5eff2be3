import { NO_WEIGHTS } from '../loadAmount'
import type { Adjustment, Bin, Truckload } from '../types'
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

export function linkTransferLoad(load: Truckload, counterpart: Truckload): Truckload {
  const { id, binId, binName, bushels, affectsStock } = counterpart
  return {
    ...load,
    transferId: load.direction === 'out' ? load.id : id,
    transferCounterpart: { id, binId, binName, bushels, affectsStock },
  }
}
