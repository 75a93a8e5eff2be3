import { sumDecimals } from './decimal'
import type { Direction, LedgerEntry, Truckload } from './types'

export function isTruckload(entry: LedgerEntry): entry is Truckload {
  return entry.kind === 'loadIn' || entry.kind === 'loadOut'
}

/** The log's order: newest first, ties by id, as the server pages it. */
export function sortByOccurrence<Entry extends LedgerEntry>(entries: Entry[]): Entry[] {
  return [...entries].sort(
    (first, second) =>
      Date.parse(second.occurredAt) - Date.parse(first.occurredAt) ||
      (second.id > first.id ? 1 : -1),
  )
}

/** Voided loads and moves between bins count as neither in nor out. */
export function sumHauledBushels(loads: Truckload[], direction: Direction): number {
  return sumDecimals(
    loads
      .filter((load) => load.direction === direction)
      .filter((load) => load.status === 'active' && load.transferId === null)
      .map((load) => load.bushels),
  )
}
