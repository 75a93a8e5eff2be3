import Big, { type BigSource } from 'big.js'

// Amounts are stored as numbers, but all arithmetic on them is decimal:
// in floating point, 900.1 + 900.2 - 1800.3 is not 0.

export function roundHalfUp(value: BigSource, decimalCount: number): number {
  return Big(value).round(decimalCount, Big.roundHalfUp).toNumber()
}

export function sumDecimals(values: number[]): number {
  return values.reduce((total, value) => total.plus(value), Big(0)).toNumber()
}

export function subtractDecimals(minuend: number, subtrahend: number): number {
  return Big(minuend).minus(subtrahend).toNumber()
}
