import { checkNewEntity, removeById, replaceById, requireById } from '../collections'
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
    throwRejection('duplicateName', `The grain type ${body.name} exists`)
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
  const { name } = requireById(state.grainTypes, grainTypeId)
  if ([...state.bins, ...state.recentEntries].some(({ grainType }) => grainType === name)) {
    throwRejection('grainInUse', `A bin or a ledger entry has the grainType ${name}`)
  }
  return { ...state, grainTypes: removeById(state.grainTypes, grainTypeId) }
}
