import { useShallow } from 'zustand/shallow'

import type { FarmState } from '@/domain/types'
import { getFarmState } from '@/store/changes'
import { useFarmStore } from '@/store/useFarmStore'
import { useQueueStore } from '@/store/useQueueStore'

export function useCachedFarm(farmId: string): FarmState | undefined {
  const snapshot = useFarmStore((state) => state.snapshots[farmId])
  return useQueueStore(({ items }) => snapshot && getFarmState(snapshot, items))
}

/** Every cached farm of the user, oldest first. */
export function useCachedFarms(): FarmState[] {
  const { farmIds, snapshots } = useFarmStore()
  const cachedSnapshots = (farmIds ?? []).flatMap((farmId) => snapshots[farmId] ?? [])
  return useQueueStore(
    useShallow(({ items }) => cachedSnapshots.map((snapshot) => getFarmState(snapshot, items))),
  )
}
