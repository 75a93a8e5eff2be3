import { checkUnusedId, requireById } from '../collections'
import { isTruckload } from '../entries'
import { resolveGrainName } from '../grainTypes'
import { resolveAffectsStock } from '../inclusion'
import { calculateBushels } from '../loadAmount'
import { throwRejection } from '../rejection'
import { calculateDriedBushels } from '../shrink'
import { applyAdjustment, applyTruckload, type Stock } from '../stock'
import type { Adjustment, Bin, FarmState, Truckload } from '../types'
import { setBinStock } from './bins'
import {
  createPendingEntry,
  createPendingLoad,
  getNextLedgerIndex,
  linkTransferLoad,
  prependEntry,
  updateEntries,
} from './pendingEntries'
import type { Mutation, MutationOf } from './types'

function appendLoad(state: FarmState, mutation: Mutation, bin: Bin, load: Truckload): FarmState {
  const stock = load.affectsStock ? applyTruckload(bin, load) : bin
  return {
    ...setBinStock(state, mutation, bin, stock),
    recentEntries: prependEntry(state.recentEntries, { ...load, resultingBu: stock.currentBu }),
  }
}

export function createLoad(state: FarmState, mutation: MutationOf<'createLoad'>): FarmState {
  checkUnusedId(state.recentEntries, mutation.body.id)
  const bin = requireById(state.bins, mutation.binId)
  const { isIncludedInAdjustment, answeredSetStockTimes, ...fields } = mutation.body
  const load = createPendingLoad(mutation, bin, {
    ...fields,
    bushels: calculateBushels(fields),
    grainType: resolveGrainName(state.grainTypes, fields.grainType),
    affectsStock: resolveAffectsStock(bin, fields.occurredAt, mutation.body),
  })
  return appendLoad(state, mutation, bin, load)
}

/** What `bin` held before its latest `setStock`, as far as the recent entries show. */
function findGrainBeforeSetStock(state: FarmState, bin: Bin): Omit<Stock, 'currentBu'> | undefined {
  const entries = state.recentEntries
    .filter((entry) => entry.binId === bin.id)
    .filter((entry) => !isTruckload(entry) || entry.status === 'active')
  const setStockIndex = entries.findIndex((entry) => entry.kind === 'setStock')
  const previousEntry = entries.slice(setStockIndex + 1).find((entry) => entry.grainType !== null)
  return previousEntry?.resultingBu ? previousEntry : undefined
}

export function createTransfer(
  state: FarmState,
  mutation: MutationOf<'createTransfer'>,
): FarmState {
  const { id, destinationLoadId, bushels, occurredAt, targetMoisturePct = null } = mutation.body
  checkUnusedId(state.recentEntries, id)
  const source = requireById(state.bins, mutation.binId)
  const destination = requireById(state.bins, mutation.body.destinationBinId)
  if (destination === source) {
    throwRejection('invalidField', `destinationBinId ${source.id} is the source bin`, {
      field: 'destinationBinId',
    })
  }
  const affectsSource = resolveAffectsStock(source, occurredAt, mutation.body)
  const grain = affectsSource ? source : (findGrainBeforeSetStock(state, source) ?? source)
  const { moisturePct } = grain
  const grainType = mutation.body.grainType ?? grain.grainType
  if (grainType === null) {
    throwRejection('insufficientStock', `Bin ${source.id} is empty`, {
      binId: source.id,
      shortfallBu: bushels,
    })
  }

  const loadOut = createPendingLoad(mutation, source, {
    id,
    direction: 'out',
    grainType,
    bushels,
    moisturePct,
    occurredAt,
    affectsStock: affectsSource,
  })
  const loadIn = createPendingLoad(mutation, destination, {
    id: destinationLoadId,
    direction: 'in',
    grainType,
    bushels:
      targetMoisturePct === null
        ? bushels
        : calculateDriedBushels({ bushels, moisturePct, targetMoisturePct }),
    moisturePct: targetMoisturePct ?? moisturePct,
    occurredAt,
    affectsStock: resolveAffectsStock(destination, occurredAt, mutation.body),
  })
  const stateAfterLoadOut = appendLoad(state, mutation, source, linkTransferLoad(loadOut, loadIn))
  return appendLoad(stateAfterLoadOut, mutation, destination, linkTransferLoad(loadIn, loadOut))
}

export function createAdjustment(
  state: FarmState,
  mutation: MutationOf<'createAdjustment'>,
): FarmState {
  const { id, kind, occurredAt } = mutation.body
  checkUnusedId(state.recentEntries, id)
  const bin = requireById(state.bins, mutation.binId)
  const { grainType, ...amounts } = applyAdjustment(bin, mutation.body)
  const stock = {
    ...amounts,
    grainType: grainType && resolveGrainName(state.grainTypes, grainType),
  }
  const replacesAmount = kind === 'setStock'
  const adjustment: Adjustment = {
    ...createPendingEntry(mutation, bin),
    id,
    kind,
    occurredAt,
    grainType: replacesAmount ? stock.grainType : null,
    moisturePct: stock.moisturePct,
    resultingBu: stock.currentBu,
    affectsStock: true,
  }

  const adjustedBin = replacesAmount
    ? {
        ...bin,
        lastSetStockIndex: getNextLedgerIndex(state.recentEntries),
        lastSetStockAt: occurredAt,
        lastSetStockClientTime: occurredAt,
      }
    : bin
  const earlierEntries = updateEntries(
    state.recentEntries,
    ({ binId }) => replacesAmount && binId === bin.id,
    { affectsStock: false },
  )
  return {
    ...setBinStock(state, mutation, adjustedBin, stock),
    recentEntries: prependEntry(earlierEntries, adjustment),
  }
}
