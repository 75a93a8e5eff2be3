import { findDependents } from './mutations/dependencies'
import { isAmendment, mergeAmendment } from './mutations/mergeAmendment'
import type { Mutation } from './mutations/types'
import {
  appendMutations,
  createPendingItem,
  findFailedItem,
  getPendingItems,
  removeMutations,
  replaceItem,
  type FailedItem,
  type QueueItem,
} from './queue'
import type { Rejection, RejectionReason } from './rejection'

const FINAL_REASONS: RejectionReason[] = ['duplicateId', 'duplicateName', 'loadVoided']
// These need a new decision by the user, so the same request is not sent again.
const DECISION_REASONS: RejectionReason[] = [
  'predatesAdjustment',
  'stockChanged',
  'elementHasBin',
  'binNotEmpty',
  'yardNotEmpty',
]

/** The farm already has, or has overtaken, what the mutation would save. */
export function isFinalFailure({ rejection }: FailedItem): boolean {
  return FINAL_REASONS.includes(rejection.reason)
}

export function canRetry({ rejection }: FailedItem): boolean {
  return ![...FINAL_REASONS, ...DECISION_REASONS].includes(rejection.reason)
}

function marksEmptyBinEmpty(mutation: Mutation, { reason, currentBu }: Rejection): boolean {
  if (mutation.type !== 'createAdjustment' || mutation.body.kind !== 'setStock') return false
  return reason === 'stockChanged' && currentBu === 0 && mutation.body.currentBu === 0
}

export function failMutation(
  items: QueueItem[],
  mutation: Mutation,
  rejection: Rejection,
): QueueItem[] {
  // Confirming it later would erase the grain that has gone in since.
  if (marksEmptyBinEmpty(mutation, rejection)) return removeMutations(items, [mutation])

  // After these two rejections the entity exists, so what refers to it can still be saved.
  const entityExists = rejection.reason === 'duplicateId' || rejection.reason === 'duplicateName'
  const pendingMutations = getPendingItems(items).map((item) => item.mutation)
  const dependents = entityExists ? [] : findDependents(mutation, pendingMutations)

  // After a server error the load may have been saved, so it has to stay as it was sent.
  const [firstDependent] = dependents
  if (firstDependent && isAmendment(firstDependent) && rejection.reason !== 'internalError') {
    const merged = mergeAmendment(mutation, firstDependent)
    if (!merged) return removeMutations(items, [mutation, firstDependent])
    return replaceItem(removeMutations(items, [mutation]), createPendingItem(merged))
  }

  const failedItem: FailedItem = { status: 'failed', mutation, rejection, dependents }
  return replaceItem(removeMutations(items, dependents), failedItem)
}

/** Queues `mutations` instead of a failed one, at the end and followed by its dependents. */
export function requeueFailedItem(
  items: QueueItem[],
  failedMutationId: string,
  mutations: Mutation[],
): QueueItem[] {
  const failedItem = findFailedItem(items, failedMutationId)
  if (!failedItem) return items
  const remainingItems = removeMutations(items, [failedItem.mutation])
  const requeuedItems = mutations.map((mutation) => ({
    ...createPendingItem(mutation),
    mayBeInSnapshot: failedItem.rejection.reason === 'internalError',
  }))
  return appendMutations([...remainingItems, ...requeuedItems], failedItem.dependents)
}

/** Also discards the dependents, except loads: that grain has moved, so each stays to be edited. */
export function discardFailedItem(items: QueueItem[], mutation: Mutation): QueueItem[] {
  const dependents = findFailedItem(items, mutation.id)?.dependents ?? []
  const loadMutations = dependents
    .filter((dependent) => dependent.type === 'createLoad' || dependent.type === 'createTransfer')
    .flatMap((load) => [load, ...findDependents(load, dependents)])
  // The server rejects each for its missing bin or grain, which puts it in the Failed list.
  return appendMutations(removeMutations(items, [mutation]), loadMutations)
}
