import { randomUUID } from 'expo-crypto'

import { discardFailedItem, requeueFailedItem } from '@/domain/failedMutations'
import { applyMutation, applyPendingMutations } from '@/domain/mutations/applyMutation'
import type { Change, Mutation } from '@/domain/mutations/types'
import {
  appendMutations,
  findFailedItem,
  getUnappliedMutations,
  type QueueItem,
} from '@/domain/queue'
import { throwRejection, tryRule, type RuleResult } from '@/domain/rejection'
import type { FarmState, Snapshot } from '@/domain/types'

import { MAX_VALUE_BYTES } from './storage'
import { syncChanges } from './sync/runner'
import { useFarmStore } from './useFarmStore'
import { updateQueue } from './useQueueStore'
import { requireUser } from './useSessionStore'

// The other half is reserved for rejections: a queue that cannot record one cannot advance.
const MAX_SUBMITTED_BYTES = MAX_VALUE_BYTES / 2

function createMutations(farmId: string, changes: Change[]): Mutation[] {
  const user = requireUser()
  const createdAt = new Date().toISOString()
  // JSON drops undefined fields, so the local rules get what storage and the server get.
  const serializedChanges: Change[] = JSON.parse(JSON.stringify(changes))
  return serializedChanges.map((change) => ({
    ...change,
    id: randomUUID(),
    farmId,
    createdAt,
    userId: user.id,
    userName: user.displayName,
  }))
}

export function getFarmState(snapshot: Snapshot, items: QueueItem[]): FarmState {
  return applyPendingMutations(snapshot, getUnappliedMutations(items, snapshot))
}

/** The farm as it would be after `changes`, or the rule that they break. Nothing is saved. */
export function previewChanges(state: FarmState, changes: Change[]): RuleResult<FarmState> {
  return tryRule(() => createMutations(state.farm.id, changes).reduce(applyMutation, state))
}

/**
 * The one write path for farm data. Checks `changes` against the local rules and stores them all,
 * or rejects and stores none. It never waits for the network.
 */
export async function submitChanges(
  farmId: string,
  changes: Change[],
  failedMutationId?: string,
): Promise<void> {
  const mutations = createMutations(farmId, changes)
  await updateQueue((items) => {
    const snapshot =
      useFarmStore.getState().snapshots[farmId] ??
      throwRejection('notFound', `Farm ${farmId} is not cached`)
    mutations.reduce(applyMutation, getFarmState(snapshot, items))
    return failedMutationId && findFailedItem(items, failedMutationId)
      ? requeueFailedItem(items, failedMutationId, mutations)
      : appendMutations(items, mutations)
  }, MAX_SUBMITTED_BYTES)
  void syncChanges()
}

/** Keeps each idempotency key, in case the server saved the mutation before it reported an error. */
export async function retryFailedMutations(mutations: Mutation[]): Promise<void> {
  await updateQueue((items) =>
    mutations.reduce(
      (result, mutation) => requeueFailedItem(result, mutation.id, [mutation]),
      items,
    ),
  )
  void syncChanges()
}

export async function discardFailedMutation(mutation: Mutation): Promise<void> {
  await updateQueue((items) => discardFailedItem(items, mutation))
  void syncChanges()
}
