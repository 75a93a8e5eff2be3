import type { Mutation } from './types'

// A key is an entity's id. For a grain type it is also the name, which loads refer to.

function getCreatedKeys(mutation: Mutation): string[] {
  switch (mutation.type) {
    case 'createYard':
    case 'createBin':
    case 'createLoad':
    case 'correctLoad':
      return [mutation.body.id]
    case 'createElement':
      return [mutation.elementId]
    case 'createGrainType':
      return [mutation.body.id, mutation.body.name]
    case 'createTransfer':
      return [mutation.body.id, mutation.body.destinationLoadId]
    default:
      return []
  }
}

function getReferencedKeys(mutation: Mutation): (string | null | undefined)[] {
  switch (mutation.type) {
    case 'updateFarm':
    case 'createYard':
    case 'createGrainType':
      return []
    case 'updateYard':
    case 'deleteYard':
      return [mutation.yardId]
    case 'createElement':
      return [mutation.body.yardId]
    case 'updateElement':
    case 'deleteElement':
      return [mutation.elementId]
    case 'createBin':
      return [mutation.yardId, mutation.body.layoutElementId]
    case 'updateBin':
      return [mutation.binId]
    case 'updateGrainType':
    case 'deleteGrainType':
      return [mutation.grainTypeId]
    case 'createAdjustment':
    case 'createLoad':
      return [mutation.binId, 'grainType' in mutation.body ? mutation.body.grainType : null]
    case 'createTransfer':
      return [mutation.binId, mutation.body.destinationBinId, mutation.body.grainType]
    case 'voidLoad':
    case 'correctLoad':
      return [mutation.load.id]
  }
}

/** The later mutations that refer, directly or not, to an entity that `mutation` creates. */
export function findDependents(mutation: Mutation, laterMutations: Mutation[]): Mutation[] {
  const createdKeys = getCreatedKeys(mutation)
  const dependents: Mutation[] = []
  for (const candidate of laterMutations) {
    if (candidate.farmId !== mutation.farmId) continue
    if (getReferencedKeys(candidate).some((key) => key && createdKeys.includes(key))) {
      dependents.push(candidate)
      createdKeys.push(...getCreatedKeys(candidate))
    }
  }
  return dependents
}
