import Big from 'big.js'

import { DEVICE_SEPARATORS } from './locale'

// Separators come from the same source as in `parseNumber`, so formatted text parses back.
function localizeDigits(digits: string): string {
  const [integerDigits = '', fractionDigits] = digits.split('.')
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, DEVICE_SEPARATORS.group)
  return fractionDigits ? groupedDigits + DEVICE_SEPARATORS.decimal + fractionDigits : groupedDigits
}

/** Drops trailing zeros: "1,200" and "1,200.5". */
export function formatNumber(value: number, maxDecimalCount = 1): string {
  return localizeDigits(Big(value).round(maxDecimalCount, Big.roundHalfUp).toFixed())
}

/** Always shows one decimal: "905.0". */
export function formatTenths(value: number): string {
  return localizeDigits(Big(value).toFixed(1, Big.roundHalfUp))
}

/** The text that a number field starts with. Ungrouped: "12,500" minus a digit reads as 12.5. */
export function formatFieldValue(value: number | null | undefined): string {
  if (typeof value !== 'number') return ''
  return formatNumber(value, 4).replaceAll(DEVICE_SEPARATORS.group, '')
}

/** The no-break space keeps the unit on the figure's line. */
export function formatBushels(bushels: number): string {
  return `${formatNumber(bushels)}\u00a0bu`
}

export function formatMoisture(moisturePct: number): string {
  return `${formatTenths(moisturePct)}%`
}

export function formatTestWeight(testWeightLbPerBu: number): string {
  return `${formatNumber(testWeightLbPerBu, 2)} lb/bu`
}
