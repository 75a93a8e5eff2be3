import { fetchLoadPage } from '@/api/ledger'
import { mergeById } from '@/domain/collections'
import { filterLoads, getCoveredSince, groupByDay, type LoadFilter } from '@/domain/loadLog'
import type { Truckload } from '@/domain/types'

import { useEntryPages, type Paging } from './useEntryPages'
import { useFarm } from './useFarm'

export type LogItem =
  | { type: 'day'; key: string; day: Date; loads: Truckload[]; isComplete: boolean }
  | { type: 'load'; key: string; load: Truckload; isFirst: boolean; isLast: boolean }

/** The log's rows: pending and cached loads at once, older ones as their pages arrive. */
export function useLoadLog(filter: LoadFilter): { items: LogItem[]; paging: Paging } {
  const { farm, recentEntries } = useFarm()
  const { pagedEntries, paging } = useEntryPages(['loads', farm.id, filter], (cursor) =>
    fetchLoadPage(farm.id, filter, cursor),
  )
  const coveredSince = paging.isComplete ? -Infinity : getCoveredSince(recentEntries, pagedEntries)
  const groups = groupByDay(filterLoads(mergeById(recentEntries, pagedEntries), filter))

  const items = groups.flatMap(({ day, loads }): LogItem[] => [
    { type: 'day', key: day.toISOString(), day, loads, isComplete: day.getTime() > coveredSince },
    ...loads.map((load, index): LogItem => ({
      type: 'load',
      key: load.id,
      load,
      isFirst: index === 0,
      isLast: index === loads.length - 1,
    })),
  ])
  return { items, paging }
}
