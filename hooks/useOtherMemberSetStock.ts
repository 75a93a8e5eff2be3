import { useEffect, useRef } from 'react'

import { useFarm } from './useFarm'
import { useUser } from './useUser'

/** Calls `onSetStock` when a pull brings another member's `setStock` on one of `binIds`. */
export function useOtherMemberSetStock(binIds: (string | null)[], onSetStock: () => void): void {
  const userId = useUser().id
  const entryId = useFarm().recentEntries.find(
    (entry) =>
      entry.kind === 'setStock' && entry.loggedBy !== userId && binIds.includes(entry.binId),
  )?.id
  const seenEntryId = useRef(entryId)

  useEffect(() => {
    if (entryId !== undefined && entryId !== seenEntryId.current) onSetStock()
    seenEntryId.current = entryId
  })
}
