import { DEFAULT_TEST_WEIGHT, getTestWeight } from '../bins'
import { calculateCapacity } from '../capacity'
import { checkNewEntity, replaceById, requireById } from '../collections'
import { calculateFootprint } from '../footprint'
import { throwRejection } from '../rejection'
import { checkAmount, EMPTY_STOCK, type Stock } from '../stock'
import type { Bin, FarmState } from '../types'
import type { Mutation, MutationOf } from './types'

type UpdateStamp = Pick<Bin, 'updatedAt' | 'updatedBy' | 'updatedByName'>

function getUpdateStamp({ createdAt, userId, userName }: Mutation): UpdateStamp {
  return { updatedAt: createdAt, updatedBy: userId, updatedByName: userName }
}

export function createBin(state: FarmState, mutation: MutationOf<'createBin'>): FarmState {
  const { layoutElementId, ...setup } = mutation.body
  checkNewEntity(state, 'bins', setup.id)
  const element = requireById(state.layoutElements, layoutElementId)
  if (element.binId) throwRejection('elementHasBin', `Element ${element.id} has a bin`)

  const bin: Bin = {
    ...setup,
    ...EMPTY_STOCK,
    ...getUpdateStamp(mutation),
    farmId: mutation.farmId,
    yardId: mutation.yardId,
    capacityBu: setup.ratedCapacityBu ?? calculateCapacity(setup),
    testWeightLbPerBu: DEFAULT_TEST_WEIGHT,
    notes: '',
    lastSetStockAt: null,
  }
  const binElement = { ...element, ...calculateFootprint(bin), binId: bin.id }
  return {
    ...state,
    bins: [...state.bins, bin],
    layoutElements: replaceById(state.layoutElements, binElement),
  }
}

export function updateBin(state: FarmState, mutation: MutationOf<'updateBin'>): FarmState {
  const setup = { ...requireById(state.bins, mutation.binId), ...mutation.body }
  const capacityBu = setup.ratedCapacityBu ?? calculateCapacity(setup)
  const bin = { ...setup, ...getUpdateStamp(mutation), capacityBu }
  checkAmount(bin, bin.currentBu)
  return {
    ...state,
    bins: replaceById(state.bins, bin),
    layoutElements: state.layoutElements.map((element) =>
      element.binId === bin.id ? { ...element, ...calculateFootprint(bin) } : element,
    ),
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
