import { checkUnusedId, findById, replaceById, requireById } from '../collections'
import { subtractDecimals, sumDecimals } from '../decimal'
import { isTruckload } from '../entries'
import { calculateBushels, getScaleTicket, NO_WEIGHTS } from '../loadAmount'
import { throwRejection } from '../rejection'
import { estimateReplay, getSignedBushels } from '../stock'
import type { FarmState, LedgerEntry, Truckload } from '../types'
import { setBinStock } from './bins'
import { linkTransferLoad, updateEntries } from './pendingEntries'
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
  if (load.status === 'voided') throwRejection('loadVoided', `Load ${load.id} is voided`)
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

/** Marks `load` as voided and changes its bin by `differenceBu`. */
function retractLoad(
  state: FarmState,
  mutation: Mutation,
  load: Truckload,
  differenceBu: number,
): FarmState {
  const bin = requireById(state.bins, load.binId)
  const stock = estimateReplay(bin, load.grainType, load.affectsStock ? differenceBu : 0)
  const entries = upsertEntry(state.recentEntries, { ...load, status: 'voided', isPending: true })
  return {
    ...setBinStock(state, mutation, bin, stock),
    recentEntries: updateEntries(entries, ({ id }) => id === load.id, { affectsStock: false }),
  }
}

export function voidLoad(state: FarmState, mutation: MutationOf<'voidLoad'>): FarmState {
  return [mutation.load, ...getCounterpartLoads(mutation.load)]
    .map((load) => ({ ...requireActiveLoad(state, load), ...mutation.body }))
    .reduce((result, load) => retractLoad(result, mutation, load, -getSignedBushels(load)), state)
}

/** An omitted field keeps the original's value. A new amount replaces all of the weights. */
function mergeCorrection(load: Truckload, { body }: MutationOf<'correctLoad'>): Truckload {
  const hasAmount = typeof body.bushels === 'number' || getScaleTicket(body) !== null
  const { bushels, grossLb, tareLb, netLb, grossKg, tareKg, netKg } = hasAmount
    ? { ...NO_WEIGHTS, ...body }
    : load
  const fields = { ...load, ...body, grossLb, tareLb, netLb, grossKg, tareKg, netKg }
  return { ...fields, bushels: calculateBushels({ ...fields, bushels }) }
}

export function correctLoad(state: FarmState, mutation: MutationOf<'correctLoad'>): FarmState {
  checkUnusedId(state.recentEntries, mutation.body.id)
  const load = requireActiveLoad(state, mutation.load)
  if (load.transferId) throwRejection('transferNotCorrectable', `Load ${load.id} is in a transfer`)
  const correctedLoad = mergeCorrection(load, mutation)
  const differenceBu = getSignedBushels({
    direction: load.direction,
    bushels: subtractDecimals(correctedLoad.bushels, load.bushels),
  })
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
