import { getScaleTicket, type ScaleTicket } from '@/domain/loadAmount'
import type { Direction, LedgerEntry, Schemas, Truckload } from '@/domain/types'

import { formatBushels, formatMoisture, formatNumber, formatTenths } from './formatNumber'
import { capitalizeFirst, formatAuthor, joinDetails } from './formatText'

/** "Wheat into Bin 3", for a list that spans bins. */
export function describeLoad({ grainType, direction, binName, transferId }: Truckload): string {
  const preposition = direction === 'in' ? 'into' : 'out of'
  return `${capitalizeFirst(grainType)} ${transferId ? 'moved ' : ''}${preposition} ${binName}`
}

/** "Load in" or "Moved to Bin 5", for one bin's history. */
export function describeLoadAtBin({ direction, transferCounterpart }: Truckload): string {
  if (!transferCounterpart) return `Load ${direction}`
  return `Moved ${direction === 'in' ? 'from' : 'to'} ${transferCounterpart.binName}`
}

/** "2:41 PM · Sam", with the reason on a second line for a voided load. */
export function describeLoadDetails(
  load: Truckload,
  formattedTime: string,
  lastDetail?: string,
): string {
  const details = joinDetails([formattedTime, formatAuthor(load.loggedByName), lastDetail])
  return load.status === 'voided' ? `${details}\nVoided: ${load.voidReason}` : details
}

export function formatEntryMoisture({ moisturePct }: LedgerEntry): string {
  return moisturePct === null ? '' : formatMoisture(moisturePct)
}

export function formatLoadAmount({ direction, bushels }: Truckload): string {
  return `${direction === 'in' ? '+' : '−'}${formatTenths(bushels)} bu`
}

export function formatWeight(weight: number, { unit }: ScaleTicket): string {
  return `${formatNumber(weight)} ${unit}`
}

/** "Wheat into Bin 3 · 931 bu", a line for each part of a split load. */
export function summarizeLoads(loads: Truckload[]): string {
  return loads
    .map((load) => joinDetails([describeLoad(load), formatBushels(load.bushels)]))
    .join('\n')
}

/** "60,600 lb net · 14.2% moisture · Ticket 20417", for a load that was not saved. */
export function describeTicket(load: Schemas['TruckloadCorrection'], direction: Direction): string {
  const { moisturePct = null, ticketNo, counterparty, note } = load
  const ticket = getScaleTicket(load)
  return joinDetails([
    ticket && `${formatWeight(ticket.net, ticket)} net`,
    moisturePct !== null && `${formatMoisture(moisturePct)} moisture`,
    ticketNo && `Ticket ${ticketNo}`,
    counterparty && `${direction === 'in' ? 'From' : 'To'} ${counterparty}`,
    note,
  ])
}
