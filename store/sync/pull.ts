import { shallow } from 'zustand/shallow'

import { fetchUser } from '@/api/account'
import { fetchFarmSummaries, fetchSnapshot } from '@/api/farms'
import { getSettledMutations, removeMutations } from '@/domain/queue'
import { hasReason } from '@/domain/rejection'
import type { Schemas } from '@/domain/types'
import { ConnectionError } from '@/utils/errors'

import { saveFarmIds, saveSnapshot, useFarmStore } from '../useFarmStore'
import { updateQueue, useQueueStore } from '../useQueueStore'
import { requireUser, updateUser } from '../useSessionStore'

function isCached({ id, revision, permissions }: Schemas['FarmSummary']): boolean {
  const snapshot = useFarmStore.getState().snapshots[id]
  return snapshot?.revision === revision && shallow(snapshot.permissions, permissions)
}

/** Updates the user and the list of farms, and returns the ids of the farms that changed. */
export async function pullAccount(signal: AbortSignal): Promise<string[]> {
  const previousUser = requireUser()
  const [user, summaries] = await Promise.all([fetchUser(signal), fetchFarmSummaries(signal)])
  // A rename or a purchase that ended during the request is newer than its response.
  if (requireUser() === previousUser) await updateUser(user)
  await saveFarmIds(summaries.map((summary) => summary.id))
  return summaries.filter((summary) => !isCached(summary)).map((summary) => summary.id)
}

async function pullFarm(farmId: string, signal: AbortSignal): Promise<void> {
  const { snapshots, farmIds } = useFarmStore.getState()
  if (!farmIds?.includes(farmId)) return
  try {
    const snapshot = await fetchSnapshot(farmId, snapshots[farmId]?.etag, signal)
    if (snapshot) await saveSnapshot(snapshot)
  } catch (error) {
    if (!hasReason(error, 'notFound')) throw error
    await saveFarmIds(farmIds.filter((id) => id !== farmId))
  }
}

async function removeSettledMutations(): Promise<void> {
  const { snapshots } = useFarmStore.getState()
  const settledMutations = getSettledMutations(useQueueStore.getState().items, snapshots)
  if (settledMutations.length > 0) {
    await updateQueue((items) => removeMutations(items, settledMutations))
  }
}

/** A farm that cannot be served or stored does not block the others. Its error is thrown last. */
export async function pullFarms(farmIds: Set<string>, signal: AbortSignal): Promise<void> {
  const errors: unknown[] = []
  for (const farmId of farmIds) {
    try {
      await pullFarm(farmId, signal)
    } catch (error) {
      errors.push(error)
      if (error instanceof ConnectionError) break
    }
  }
  await removeSettledMutations()
  if (errors.length > 0) throw errors[0]
}
