import { formatCount } from '@/utils/formatText'

import { useSyncStatus } from './useSyncStatus'

/** Returns "2 unsent changes", for one farm or for all. Null when everything is synced. */
export function useUnsentWork(farmId?: string): string | null {
  const { pendingItems, failedItems } = useSyncStatus(farmId)
  const itemCount = pendingItems.length + failedItems.length
  return itemCount > 0 ? formatCount(itemCount, 'unsent change') : null
}
