import { checkNewEntity, findById, removeById, replaceById, requireById } from '../collections'
import { findGrainType } from '../grainTypes'
import { throwRejection } from '../rejection'
import type { FarmState } from '../types'
import type { MutationOf } from './types'

export function createGrainType(
  state: FarmState,
  { body }: MutationOf<'createGrainType'>,
): FarmState {
  checkNewEntity(state, 'grainTypes', body.id)
  if (findGrainType(state.grainTypes, body.name)) {
    throwRejection('duplicateName', `The grain type ${body.name} exists`, { field: 'name' })
  }
  return { ...state, grainTypes: [...state.grainTypes, { ...body, isBuiltIn: false }] }
}

export function updateGrainType(
  state: FarmState,
  { grainTypeId, body }: MutationOf<'updateGrainType'>,
): FarmState {
  const grainType = requireById(state.grainTypes, grainTypeId)
  return { ...state, grainTypes: replaceById(state.grainTypes, { ...grainType, ...body }) }
}

export function deleteGrainType(
  state: FarmState,
  { grainTypeId }: MutationOf<'deleteGrainType'>,
): FarmState {
  const { name, isBuiltIn } = requireById(state.grainTypes, grainTypeId)
  // A void of one of these entries could return the grain to its bin.
  const stockEntries = state.recentEntries.filter(
    (entry) => entry.affectsStock && findById(state.bins, entry.binId),
  )
  if (isBuiltIn || [...state.bins, ...stockEntries].some(({ grainType }) => grainType === name)) {
    throwRejection('grainInUse', `The grain type ${name} is built in or in use`)
  }
  return { ...state, grainTypes: removeById(state.grainTypes, grainTypeId) }
}
