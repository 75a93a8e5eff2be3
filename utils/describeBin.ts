import { getAvailableBu, getDryLimitPct, getFillPct } from '@/domain/bins'
import type { Bin, BinShape, Direction, GrainType } from '@/domain/types'

import { formatBushels, formatMoisture, formatNumber } from './formatNumber'
import { capitalizeFirst, joinDetails } from './formatText'

export const SHAPE_LABELS: Record<BinShape, string> = {
  roundFlat: 'Round flat',
  roundHopper: 'Hopper',
  rectFlat: 'Rectangular',
}

/** "Bin 3, wheat, 62% full". */
export function describeBin(bin: Bin): string {
  if (bin.grainType === null) return `${bin.name}, empty`
  return `${bin.name}, ${bin.grainType}, ${getFillPct(bin)}% full`
}

export function describeContents(bin: Bin): string {
  return bin.grainType === null ? 'Empty' : capitalizeFirst(bin.grainType)
}

/** "Wheat at 15.2%; dry is 14.5%", for a bin that `isAboveDry`. */
export function describeAboveDry(bin: Bin, grainTypes: GrainType[]): string {
  const moisture = formatMoisture(bin.moisturePct ?? 0)
  const dryLimit = formatMoisture(getDryLimitPct(bin, grainTypes) ?? 0)
  return `${describeContents(bin)} at ${moisture}; dry is ${dryLimit}`
}

/** The figure that limits a load: the room for one coming in, the stock for one going out. */
export function describeLoadLimit(bin: Bin, direction: Direction): string {
  if (direction === 'out') return `Holds ${formatBushels(bin.currentBu)}`
  const availableBu = getAvailableBu(bin)
  return availableBu === 0 ? 'Full' : `Room for ${formatBushels(availableBu)}`
}

/** "Hopper · 18 ft wide · 22 ft eave · 7 ft cone". */
export function describeGeometry(bin: Bin): string {
  function describeLength(length: number | null, name: string): string | null {
    // Non-breaking spaces keep each dimension on one line.
    return length === null ? null : [formatNumber(length, 2), bin.unit, name].join('\u00a0')
  }

  return joinDetails([
    SHAPE_LABELS[bin.shape],
    describeLength(bin.length, 'long'),
    describeLength(bin.diameter ?? bin.width, 'wide'),
    describeLength(bin.eaveHeight, 'eave'),
    describeLength(bin.coneHeight, 'cone'),
  ])
}
