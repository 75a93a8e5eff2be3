import { tryRule } from '../rejection'
import type { FarmState, Snapshot } from '../types'
import { createBin, updateBin } from './bins'
import { correctLoad, voidLoad } from './corrections'
import { createGrainType, deleteGrainType, updateGrainType } from './grainTypes'
import { createAdjustment, createLoad, createTransfer } from './ledger'
import type { Mutation } from './types'
import {
  createElement,
  createYard,
  deleteElement,
  deleteYard,
  updateElement,
  updateYard,
} from './yards'

/** Throws `RejectionError` when the mutation breaks a rule. */
export function applyMutation(state: FarmState, mutation: Mutation): FarmState {
  switch (mutation.type) {
    case 'updateFarm':
      return { ...state, farm: { ...state.farm, ...mutation.body } }
    case 'createYard':
      return createYard(state, mutation)
    case 'updateYard':
      return updateYard(state, mutation)
    case 'deleteYard':
      return deleteYard(state, mutation)
    case 'createElement':
      return createElement(state, mutation)
    case 'updateElement':
      return updateElement(state, mutation)
    case 'deleteElement':
      return deleteElement(state, mutation)
    case 'createBin':
      return createBin(state, mutation)
    case 'updateBin':
      return updateBin(state, mutation)
    case 'createGrainType':
      return createGrainType(state, mutation)
    case 'updateGrainType':
      return updateGrainType(state, mutation)
    case 'deleteGrainType':
      return deleteGrainType(state, mutation)
    case 'createAdjustment':
      return createAdjustment(state, mutation)
    case 'createLoad':
      return createLoad(state, mutation)
    case 'createTransfer':
      return createTransfer(state, mutation)
    case 'voidLoad':
      return voidLoad(state, mutation)
    case 'correctLoad':
      return correctLoad(state, mutation)
  }
}

const lastApplications = new WeakMap<Mutation, { input: FarmState; output: FarmState }>()

function applyMemoized(input: FarmState, mutation: Mutation): FarmState {
  const lastApplication = lastApplications.get(mutation)
  if (lastApplication?.input === input) return lastApplication.output
  const output = tryRule(() => applyMutation(input, mutation)).value ?? input
  lastApplications.set(mutation, { input, output })
  return output
}

/**
 * A mutation that no longer passes the rules is skipped; the server decides its outcome.
 * Each step is memoized, so equal arguments give the same object and a new mutation costs one step.
 */
export function applyPendingMutations(snapshot: Snapshot, mutations: Mutation[]): FarmState {
  return mutations.reduce<FarmState>(applyMemoized, snapshot)
}
