import { useEffect, useRef } from 'react'

import { useFarm } from './useFarm'
import { useUser } from './useUser'

/** Calls `onSetStock` when a pull brings a `setStock` that another member made. */
export function useOtherMemberSetStock(onSetStock: () => void): void {
  const userId = useUser().id
  const entryId = useFarm().recentEntries.find(
    (entry) => entry.kind === 'setStock' && entry.loggedBy !== userId,
  )?.id
  const seenEntryId = useRef(entryId)

  useEffect(() => {
    if (entryId !== undefined && entryId !== seenEntryId.current) onSetStock()
    seenEntryId.current = entryId
  })
}
