import { addDays } from 'date-fns/addDays'
import { isSameDay } from 'date-fns/isSameDay'
import { startOfDay } from 'date-fns/startOfDay'

import { isTruckload, sortByOccurrence } from './entries'
import type { Direction, LedgerEntry, Truckload } from './types'

const SNAPSHOT_ENTRY_COUNT = 100

/** `from` is inclusive and `to` is exclusive; both are instants. */
export type TimeRange = { from?: string; to?: string }
export type LoadFilter = TimeRange & { binId?: string; direction?: Direction }
export type DayGroup = { day: Date; loads: Truckload[] }

/** The instants that cover whole local days, both ends included. */
export function createDayRange(firstDay: Date, lastDay: Date): TimeRange {
  return {
    from: startOfDay(firstDay).toISOString(),
    to: startOfDay(addDays(lastDay, 1)).toISOString(),
  }
}

function matchesFilter(load: Truckload, { from, to, binId, direction }: LoadFilter): boolean {
  const time = Date.parse(load.occurredAt)
  return (
    (!from || time >= Date.parse(from)) &&
    (!to || time < Date.parse(to)) &&
    (!binId || load.binId === binId) &&
    (!direction || load.direction === direction)
  )
}

/** The loads among `entries` that pass `filter`, newest first. */
export function filterLoads(entries: LedgerEntry[], filter: LoadFilter): Truckload[] {
  return sortByOccurrence(entries.filter(isTruckload).filter((load) => matchesFilter(load, filter)))
}

/** Groups sorted loads by the device's calendar day. */
export function groupByDay(loads: Truckload[]): DayGroup[] {
  const groups: DayGroup[] = []
  for (const load of loads) {
    const lastGroup = groups.at(-1)
    if (lastGroup && isSameDay(lastGroup.day, load.occurredAt)) lastGroup.loads.push(load)
    else groups.push({ day: startOfDay(load.occurredAt), loads: [load] })
  }
  return groups
}

/** The time after which the phone has every load, from the cached entries or from pages. */
export function getCoveredSince(recentEntries: LedgerEntry[], pagedLoads: LedgerEntry[]): number {
  if (recentEntries.length < SNAPSHOT_ENTRY_COUNT) return -Infinity
  // An entry that is not cached was accepted, and so occurred, before the oldest cached one.
  const oldestCachedTime = recentEntries.filter((entry) => !entry.isPending).at(-1)?.createdAt
  const oldestPagedTime = pagedLoads.at(-1)?.occurredAt
  return Math.min(
    ...[oldestCachedTime, oldestPagedTime].flatMap((time) => time ?? []).map(Date.parse),
  )
}
