import { fetchHistoryPage } from '@/api/ledger'
import { mergeById } from '@/domain/collections'
import type { LedgerEntry } from '@/domain/types'

import { useEntryPages, type Paging } from './useEntryPages'
import { useFarm } from './useFarm'

/** A bin's ledger, newest first: pending and cached entries at once, older ones as they arrive. */
export function useBinHistory(binId: string): { entries: LedgerEntry[]; paging: Paging } {
  const { recentEntries } = useFarm()
  const { pagedEntries, paging } = useEntryPages(['history', binId], (cursor) =>
    fetchHistoryPage(binId, cursor),
  )
  const cachedEntries = recentEntries.filter((entry) => entry.binId === binId)
  const entries = mergeById(cachedEntries, pagedEntries).sort(
    (first, second) => second.ledgerIndex - first.ledgerIndex,
  )
  return { entries, paging }
}
