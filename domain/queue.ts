import type { Mutation } from './mutations/types'
import type { Rejection } from './rejection'
import type { Snapshot } from './types'

export type PendingItem = {
  status: 'pending'
  mutation: Mutation
  serverErrorCount: number
  /** An earlier attempt ended in a server error, so screens wait for the server's answer. */
  mayBeInSnapshot?: boolean
}

/** Saved on the server at `revision`, but not in the cached snapshot yet. */
type AcceptedItem = { status: 'accepted'; mutation: Mutation; revision: number }

/** `dependents` are retried and discarded together with the mutation. */
export type FailedItem = {
  status: 'failed'
  mutation: Mutation
  rejection: Rejection
  dependents: Mutation[]
}

export type QueueItem = PendingItem | AcceptedItem | FailedItem

export function getPendingItems(items: QueueItem[]): PendingItem[] {
  return items.filter((item) => item.status === 'pending')
}

export function getFailedItems(items: QueueItem[]): FailedItem[] {
  return items.filter((item) => item.status === 'failed')
}

export function findFailedItem(items: QueueItem[], mutationId: string): FailedItem | undefined {
  return getFailedItems(items).find((item) => item.mutation.id === mutationId)
}

function isInSnapshot(item: QueueItem, snapshot: Snapshot): boolean {
  return item.status === 'accepted' && item.revision <= snapshot.revision
}

function isUnapplied(item: QueueItem, snapshot: Snapshot): boolean {
  if (item.status === 'pending') return !item.mayBeInSnapshot
  return item.status === 'accepted' && !isInSnapshot(item, snapshot)
}

/** The mutations that a screen applies on top of `snapshot`. */
export function getUnappliedMutations(items: QueueItem[], snapshot: Snapshot): Mutation[] {
  return items
    .filter((item) => item.mutation.farmId === snapshot.farm.id && isUnapplied(item, snapshot))
    .map((item) => item.mutation)
}

export function createPendingItem(mutation: Mutation): PendingItem {
  return { status: 'pending', mutation, serverErrorCount: 0 }
}

export function appendMutations(items: QueueItem[], mutations: Mutation[]): QueueItem[] {
  return [...items, ...mutations.map(createPendingItem)]
}

export function removeMutations(items: QueueItem[], mutations: Mutation[]): QueueItem[] {
  return items.filter((item) => !mutations.some((mutation) => mutation.id === item.mutation.id))
}

export function replaceItem(items: QueueItem[], replacement: QueueItem): QueueItem[] {
  return items.map((item) => (item.mutation.id === replacement.mutation.id ? replacement : item))
}

/** The accepted mutations that a cached snapshot includes, or whose farm is gone. */
export function getSettledMutations(
  items: QueueItem[],
  snapshots: Record<string, Snapshot>,
): Mutation[] {
  return items
    .filter((item) => {
      const snapshot = snapshots[item.mutation.farmId]
      return snapshot ? isInSnapshot(item, snapshot) : item.status === 'accepted'
    })
    .map((item) => item.mutation)
}
