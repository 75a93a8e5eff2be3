import { create } from 'zustand'

import type { TaggedSnapshot } from '@/api/farms'

import { reuseUnchangedEntities } from './reuseUnchangedEntities'
import {
  getFarmKey,
  getUserKey,
  readCachedJson,
  removeKeys,
  removeKeysWithPrefix,
  writeJson,
} from './storage'
import { requireUser } from './useSessionStore'

type FarmStoreState = {
  snapshots: Record<string, TaggedSnapshot>
  /** The user's farms, oldest first. Null until the server has listed them once. */
  farmIds: string[] | null
}

/** The server's data as last pulled. Only the sync runner changes it. */
export const useFarmStore = create<FarmStoreState>(() => ({ snapshots: {}, farmIds: null }))

export async function loadSnapshots(userId: string): Promise<void> {
  const farmIds = await readCachedJson<string[]>(getUserKey(userId, 'farmIds'))
  const storedSnapshots = await Promise.all(
    (farmIds ?? []).map((farmId) => readCachedJson<TaggedSnapshot>(getFarmKey(userId, farmId))),
  )
  const entries = storedSnapshots
    .filter((snapshot) => snapshot !== null)
    .map((snapshot) => [snapshot.farm.id, snapshot] as const)
  useFarmStore.setState({ farmIds, snapshots: Object.fromEntries(entries) })
}

export async function eraseSnapshots(userId: string): Promise<void> {
  useFarmStore.setState(useFarmStore.getInitialState())
  await removeKeysWithPrefix(getFarmKey(userId, ''), getUserKey(userId, 'farmIds'))
}

export async function saveSnapshot(snapshot: TaggedSnapshot): Promise<void> {
  const farmId = snapshot.farm.id
  await writeJson(getFarmKey(requireUser().id, farmId), snapshot)
  useFarmStore.setState(({ snapshots }) => ({
    snapshots: { ...snapshots, [farmId]: reuseUnchangedEntities(snapshots[farmId], snapshot) },
  }))
}

/** Also erases the cache of every farm that is no longer in the list. */
export async function saveFarmIds(farmIds: string[]): Promise<void> {
  const userId = requireUser().id
  const entries = Object.entries(useFarmStore.getState().snapshots)
  const removedKeys = entries
    .filter(([farmId]) => !farmIds.includes(farmId))
    .map(([farmId]) => getFarmKey(userId, farmId))
  await removeKeys(removedKeys)
  await writeJson(getUserKey(userId, 'farmIds'), farmIds)
  const snapshots = Object.fromEntries(entries.filter(([farmId]) => farmIds.includes(farmId)))
  useFarmStore.setState({ farmIds, snapshots })
}
