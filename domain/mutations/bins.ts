import { DEFAULT_TEST_WEIGHT, getTestWeight } from '../bins'
import { calculateCapacity } from '../capacity'
import { checkNewEntity, replaceById, requireById } from '../collections'
import { calculateFootprint, SHAPE_BY_KIND } from '../footprint'
import { throwRejection } from '../rejection'
import { checkAmount, EMPTY_STOCK, type Stock } from '../stock'
import type { Bin, FarmState } from '../types'
import { updateEntries } from './pendingEntries'
import type { Mutation, MutationOf } from './types'

type UpdateStamp = Pick<Bin, 'updatedAt' | 'updatedBy' | 'updatedByName'>

function getUpdateStamp({ createdAt, userId, userName }: Mutation): UpdateStamp {
  return { updatedAt: createdAt, updatedBy: userId, updatedByName: userName }
}

/** Derives the capacity, and clears the dimensions that the shape lacks. */
function applySetup(bin: Omit<Bin, 'capacityBu'>): Bin {
  // The formula validates the dimensions, so it runs for a rated bin too.
  const calculatedCapacityBu = calculateCapacity(bin)
  const isRound = bin.shape !== 'rectFlat'
  return {
    ...bin,
    diameter: isRound ? bin.diameter : null,
    length: isRound ? null : bin.length,
    width: isRound ? null : bin.width,
    coneHeight: bin.shape === 'roundHopper' ? bin.coneHeight : null,
    capacityBu: bin.ratedCapacityBu ?? calculatedCapacityBu,
  }
}

export function createBin(state: FarmState, mutation: MutationOf<'createBin'>): FarmState {
  const { layoutElementId, ...setup } = mutation.body
  checkNewEntity(state, 'bins', setup.id)
  const element = requireById(state.layoutElements, layoutElementId)
  if (element.yardId !== mutation.yardId || !SHAPE_BY_KIND[element.kind]) {
    throwRejection('invalidField', `Element ${element.id} is not storage of ${mutation.yardId}`, {
      field: 'layoutElementId',
    })
  }
  if (element.binId) {
    throwRejection('elementHasBin', `Element ${element.id} has a bin`, { binId: element.binId })
  }

  const bin = applySetup({
    ...setup,
    ...EMPTY_STOCK,
    ...getUpdateStamp(mutation),
    farmId: mutation.farmId,
    yardId: mutation.yardId,
    testWeightLbPerBu: DEFAULT_TEST_WEIGHT,
    notes: '',
    lastSetStockIndex: 0,
    lastSetStockAt: null,
    lastSetStockClientTime: null,
  })
  const binElement = { ...element, ...calculateFootprint(bin), binId: bin.id }
  return {
    ...state,
    bins: [...state.bins, bin],
    layoutElements: replaceById(state.layoutElements, binElement),
  }
}

export function updateBin(state: FarmState, mutation: MutationOf<'updateBin'>): FarmState {
  const previousBin = requireById(state.bins, mutation.binId)
  const bin = applySetup({ ...previousBin, ...mutation.body, ...getUpdateStamp(mutation) })
  checkAmount(bin, bin.currentBu)
  return {
    ...state,
    bins: replaceById(state.bins, bin),
    layoutElements: state.layoutElements.map((element) =>
      element.binId === bin.id ? { ...element, ...calculateFootprint(bin) } : element,
    ),
    recentEntries: updateEntries(state.recentEntries, ({ binId }) => binId === bin.id, {
      binName: bin.name,
    }),
  }
}

export function setBinStock(
  state: FarmState,
  mutation: Mutation,
  bin: Bin,
  stock: Stock,
): FarmState {
  const testWeightLbPerBu = stock.grainType
    ? getTestWeight(bin, stock.grainType, state.grainTypes)
    : bin.testWeightLbPerBu
  const updatedBin = { ...bin, ...stock, ...getUpdateStamp(mutation), testWeightLbPerBu }
  return { ...state, bins: replaceById(state.bins, updatedBin) }
}
