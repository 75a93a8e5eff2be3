import { findById } from './collections'
import { isTruckload } from './entries'
import type { Direction, FarmState, Truckload } from './types'

const LAST_LOAD_LIFETIME_MS = 12 * 60 * 60 * 1000
const MAX_COUNTERPARTY_COUNT = 8

function getHauledLoads({ recentEntries }: FarmState): Truckload[] {
  return recentEntries
    .filter(isTruckload)
    .filter((load) => load.status === 'active' && load.transferId === null)
}

/**
 * The latest load that the user hauled in the last 12 hours, at a bin that still exists.
 * `savedLoadId` counts from when it was logged, so a pile of yesterday's tickets carries over too.
 */
export function findLastLoad(
  state: FarmState,
  userId: string,
  now: Date,
  savedLoadId?: string,
): Truckload | undefined {
  function getTime(load: Truckload): number {
    return Date.parse(load.id === savedLoadId ? load.createdAt : load.occurredAt)
  }

  // A correction is logged by whoever made it, but it is still the other member's load.
  const foreignLoadIds = state.recentEntries
    .filter(isTruckload)
    .filter((load) => load.loggedBy !== userId)
    .flatMap((load) => [load.id, load.replacedById])
  return getHauledLoads(state)
    .filter((load) => !foreignLoadIds.includes(load.id))
    .filter((load) => now.getTime() - getTime(load) < LAST_LOAD_LIFETIME_MS)
    .sort((first, second) => getTime(second) - getTime(first))
    .find((load) => findById(state.bins, load.binId))
}

/** The fields that recent in-loads came from, or the buyers that out-loads went to. */
export function getRecentCounterparties(state: FarmState, direction: Direction): string[] {
  const counterparties = getHauledLoads(state)
    .filter((load) => load.direction === direction)
    .flatMap((load) => load.counterparty || [])
  return [...new Set(counterparties)].slice(0, MAX_COUNTERPARTY_COUNT)
}
