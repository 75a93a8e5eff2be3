import { checkNewEntity, findById, removeById, replaceById, requireById } from '../collections'
import { throwRejection } from '../rejection'
import type { FarmState } from '../types'
import type { MutationOf } from './types'

export function createYard(
  state: FarmState,
  { farmId, body }: MutationOf<'createYard'>,
): FarmState {
  checkNewEntity(state, 'yards', body.id)
  const sortOrder = Math.max(-1, ...state.yards.map((yard) => yard.sortOrder)) + 1
  return { ...state, yards: [...state.yards, { ...body, farmId, sortOrder }] }
}

export function updateYard(
  state: FarmState,
  { yardId, body }: MutationOf<'updateYard'>,
): FarmState {
  const yard = requireById(state.yards, yardId)
  return { ...state, yards: replaceById(state.yards, { ...yard, ...body }) }
}

export function deleteYard(state: FarmState, { yardId }: MutationOf<'deleteYard'>): FarmState {
  requireById(state.yards, yardId)
  const stockedBin = state.bins.find((bin) => bin.yardId === yardId && bin.currentBu > 0)
  if (stockedBin) {
    throwRejection('yardNotEmpty', `Yard ${yardId} has a bin with stock`, { binId: stockedBin.id })
  }
  return {
    ...state,
    yards: removeById(state.yards, yardId),
    layoutElements: state.layoutElements.filter((element) => element.yardId !== yardId),
    bins: state.bins.filter((bin) => bin.yardId !== yardId),
  }
}

export function createElement(
  state: FarmState,
  { elementId, body }: MutationOf<'createElement'>,
): FarmState {
  requireById(state.yards, body.yardId)
  checkNewEntity(state, 'layoutElements', elementId)
  const element = { ...body, id: elementId, text: body.text || null, binId: null }
  return { ...state, layoutElements: [...state.layoutElements, element] }
}

export function updateElement(
  state: FarmState,
  { elementId, body }: MutationOf<'updateElement'>,
): FarmState {
  const element = requireById(state.layoutElements, elementId)
  const edited = { ...element, ...body }
  const { x, y, rotation, text } = edited
  // A bin's setup gives its element the size.
  const updated = element.binId ? { ...element, x, y, rotation } : { ...edited, text: text || null }
  return { ...state, layoutElements: replaceById(state.layoutElements, updated) }
}

export function deleteElement(
  state: FarmState,
  { elementId }: MutationOf<'deleteElement'>,
): FarmState {
  const { binId } = requireById(state.layoutElements, elementId)
  const bin = findById(state.bins, binId)
  if (bin && bin.currentBu > 0) {
    throwRejection('binNotEmpty', `Bin ${bin.id} holds ${bin.currentBu} bu`, {
      binId: bin.id,
      currentBu: bin.currentBu,
    })
  }
  return {
    ...state,
    layoutElements: removeById(state.layoutElements, elementId),
    bins: removeById(state.bins, binId),
  }
}
