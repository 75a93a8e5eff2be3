import { DEVICE_SEPARATORS, type NumberSeparators } from './locale'

const UNGROUPED = /^(\d+[.,]?\d*|[.,]\d+)$/
// Groups of three digits with one separator, then decimals after a different separator.
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/
const TYPOGRAPHIC_SPACES = /[\u00a0\u2009\u202f]/g

function parseUnsigned(text: string, separators: NumberSeparators): number | null {
  const [, separator, fraction = ''] = /^0*[1-9]\d*([.,])(\d+)$/.exec(text) ?? []
  // With the locale's group separator, "1,200" is grouped and "1,2000" is a typing error.
  const looksGrouped = separator === separators.group && fraction.length >= 3
  if (UNGROUPED.test(text) && !looksGrouped) return Number(text.replace(',', '.'))

  const [, integerDigits, , fractionDigits = ''] = GROUPED.exec(text) ?? []
  return integerDigits ? Number(`${integerDigits.replace(/\D/g, '')}.${fractionDigits}`) : null
}

/** Reads a number as people type or paste it. Returns null for text that is not one number. */
export function parseNumber(text: string, separators = DEVICE_SEPARATORS): number | null {
  const [, minusSign, digits = ''] = /^([-−])?(.*?)\s*%?$/.exec(text.trim()) ?? []
  const value = parseUnsigned(digits.replace(TYPOGRAPHIC_SPACES, ' '), separators)
  if (value === null || !Number.isFinite(value)) return null
  return minusSign && value !== 0 ? -value : value
}
