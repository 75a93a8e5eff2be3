import { isTruckload, sortByOccurrence } from './entries'
import type { Direction, FarmState, Truckload } from './types'

const LAST_LOAD_LIFETIME_MS = 12 * 60 * 60 * 1000
const MAX_COUNTERPARTY_COUNT = 8

function getHauledLoads({ recentEntries }: FarmState): Truckload[] {
  return recentEntries
    .filter(isTruckload)
    .filter((load) => load.status === 'active' && load.transferId === null)
}

/** The latest load that the user logged in the last 12 hours, at a bin that still exists. */
export function findLastLoad(state: FarmState, userId: string, now: Date): Truckload | undefined {
  const ownLoads = getHauledLoads(state)
    .filter((load) => load.loggedBy === userId)
    .filter((load) => now.getTime() - Date.parse(load.createdAt) < LAST_LOAD_LIFETIME_MS)
  return sortByOccurrence(ownLoads).find((load) => state.bins.some(({ id }) => id === load.binId))
}

/** The fields that recent in-loads came from, or the buyers that out-loads went to. */
export function getRecentCounterparties(state: FarmState, direction: Direction): string[] {
  const counterparties = getHauledLoads(state)
    .filter((load) => load.direction === direction)
    .flatMap((load) => load.counterparty || [])
  return [...new Set(counterparties)].slice(0, MAX_COUNTERPARTY_COUNT)
}
