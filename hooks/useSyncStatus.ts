import { getFailedItems, getPendingItems, type FailedItem, type PendingItem } from '@/domain/queue'
import { useQueueStore } from '@/store/useQueueStore'
import { useSyncStore } from '@/store/useSyncStore'
import { describeError } from '@/utils/describeError'
import { ConnectionError } from '@/utils/errors'
import { formatCount, joinDetails } from '@/utils/formatText'

type SyncStatus = {
  pendingItems: PendingItem[]
  failedItems: FailedItem[]
  /** The last sync did not complete, so pending work has to wait. */
  isInterrupted: boolean
  /** "Synced just now", "Syncing…" or "No connection". */
  summary: string
  /** The summary with the waiting work: "No connection · 1 load waiting to sync". */
  description: string
}

function describePendingItems(pendingItems: PendingItem[]): string | null {
  if (pendingItems.length === 0) return null
  const areAllLoads = pendingItems.every((item) => item.mutation.type === 'createLoad')
  return `${formatCount(pendingItems.length, areAllLoads ? 'load' : 'change')} waiting to sync`
}

/** The state of one farm's unsent work, or of every farm's. */
export function useSyncStatus(farmId?: string): SyncStatus {
  const allItems = useQueueStore((state) => state.items)
  const hasAttempted = useSyncStore((state) => state.hasAttempted)
  const errorTitle = useSyncStore(({ error }) => (error ? describeError(error).title : null))

  const items = allItems.filter((item) => !farmId || item.mutation.farmId === farmId)
  const pendingItems = getPendingItems(items)
  const isSynced = hasAttempted && pendingItems.length === 0
  const summary = errorTitle ?? (isSynced ? 'Synced just now' : 'Syncing…')

  return {
    pendingItems,
    failedItems: getFailedItems(items),
    isInterrupted: errorTitle !== null,
    summary,
    description: joinDetails([summary, describePendingItems(pendingItems)]),
  }
}

export function useIsOffline(): boolean {
  return useSyncStore((state) => state.error instanceof ConnectionError)
}
