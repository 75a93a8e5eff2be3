import { checkUnusedId, findById, replaceById, requireById } from '../collections'
import { subtractDecimals, sumDecimals } from '../decimal'
import { isTruckload } from '../entries'
import { resolveAffectsStock } from '../inclusion'
import { calculateBushels, getScaleTicket, NO_WEIGHTS } from '../loadAmount'
import { throwRejection } from '../rejection'
import { estimateReplay, getSignedBushels } from '../stock'
import type { Bin, FarmState, LedgerEntry, Truckload } from '../types'
import { checkBalances, shiftLaterBalances } from './balances'
import { setBinStock } from './bins'
import { linkTransferLoad, normalizeTicketText, updateEntries } from './pendingEntries'
import type { Mutation, MutationOf } from './types'

const CORRECTION_VOID_REASON = 'Corrected'

/** Updates a load that is older than the farm's recent entries. */
function refreshCarriedLoad(state: FarmState, load: Truckload): Truckload {
  if (load.isPending) throwRejection('notFound', `Pending load ${load.id} was not applied`)
  const precedesSetStock = state.recentEntries.some(
    (entry) => entry.kind === 'setStock' && entry.binId === load.binId,
  )
  return { ...load, affectsStock: load.affectsStock && !precedesSetStock }
}

/** Prefers the farm's copy of the load, which is newer than the one that a mutation carries. */
function requireActiveLoad(state: FarmState, carriedLoad: Truckload): Truckload {
  const load =
    findById(state.recentEntries.filter(isTruckload), carriedLoad.id) ??
    refreshCarriedLoad(state, carriedLoad)
  if (load.status === 'voided') {
    throwRejection('loadVoided', `Load ${load.id} is voided`, {
      binId: load.binId,
      conflictingLoadId: load.replacedById ?? undefined,
    })
  }
  return load
}

function getCounterpartLoads(load: Truckload): Truckload[] {
  if (!load.transferCounterpart) return []
  const isLoadIn = load.direction === 'in'
  const counterpart: Truckload = {
    ...load,
    ...load.transferCounterpart,
    direction: isLoadIn ? 'out' : 'in',
    kind: isLoadIn ? 'loadOut' : 'loadIn',
  }
  return [linkTransferLoad(counterpart, load)]
}

function upsertEntry(entries: LedgerEntry[], entry: LedgerEntry): LedgerEntry[] {
  return findById(entries, entry.id) ? replaceById(entries, entry) : [...entries, entry]
}

/** The bushels that `load` adds to its bin's current amount. */
function getStockEffectBu(load: Truckload): number {
  return load.affectsStock ? getSignedBushels(load) : 0
}

/** Marks `load` as voided and changes its bin by `differenceBu`. */
function retractLoad(
  state: FarmState,
  mutation: Mutation,
  load: Truckload,
  differenceBu: number,
): FarmState {
  const bin = requireById(state.bins, load.binId)
  checkBalances(state.recentEntries, load, differenceBu)
  const entries = upsertEntry(state.recentEntries, {
    ...load,
    status: 'voided',
    resultingBu: subtractDecimals(load.resultingBu, getStockEffectBu(load)),
    isPending: true,
  })
  const shiftedEntries = shiftLaterBalances(entries, load, differenceBu)
  return {
    ...setBinStock(state, mutation, bin, estimateReplay(bin, load.grainType, differenceBu)),
    recentEntries: updateEntries(shiftedEntries, ({ id }) => id === load.id, {
      affectsStock: false,
    }),
  }
}

export function voidLoad(state: FarmState, mutation: MutationOf<'voidLoad'>): FarmState {
  return [mutation.load, ...getCounterpartLoads(mutation.load)].reduce((result, carriedLoad) => {
    const load = { ...requireActiveLoad(result, carriedLoad), ...mutation.body }
    return retractLoad(result, mutation, load, -getStockEffectBu(load))
  }, state)
}

/** An omitted field keeps the original's value. A new amount replaces all of the weights. */
function mergeCorrection(
  bin: Bin,
  load: Truckload,
  { body }: MutationOf<'correctLoad'>,
): Truckload {
  const hasAmount = typeof body.bushels === 'number' || getScaleTicket(body) !== null
  const { bushels, grossLb, tareLb, netLb, grossKg, tareKg, netKg } = hasAmount
    ? { ...NO_WEIGHTS, ...body }
    : load
  const fields = { ...load, ...body, grossLb, tareLb, netLb, grossKg, tareKg, netKg }
  const keepsTime = Date.parse(fields.occurredAt) === Date.parse(load.occurredAt)
  const keepsEffect = keepsTime || load.ledgerIndex < bin.lastSetStockIndex
  return {
    ...fields,
    ...normalizeTicketText(fields),
    bushels: calculateBushels({ ...fields, bushels }),
    affectsStock: keepsEffect
      ? load.affectsStock
      : resolveAffectsStock(bin, fields.occurredAt, body),
  }
}

export function correctLoad(state: FarmState, mutation: MutationOf<'correctLoad'>): FarmState {
  checkUnusedId(state.recentEntries, mutation.body.id)
  const load = requireActiveLoad(state, mutation.load)
  if (load.transferId) throwRejection('transferNotCorrectable', `Load ${load.id} is in a transfer`)
  const correctedLoad = mergeCorrection(requireById(state.bins, load.binId), load, mutation)
  const differenceBu = subtractDecimals(getStockEffectBu(correctedLoad), getStockEffectBu(load))
  const replacement: Truckload = {
    ...correctedLoad,
    resultingBu: sumDecimals([load.resultingBu, differenceBu]),
    createdAt: mutation.createdAt,
    loggedBy: mutation.userId,
    loggedByName: mutation.userName,
    isPending: true,
  }
  const original = { ...load, voidReason: CORRECTION_VOID_REASON, replacedById: replacement.id }
  const result = retractLoad(state, mutation, original, differenceBu)
  return { ...result, recentEntries: [replacement, ...result.recentEntries] }
}
