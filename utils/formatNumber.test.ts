import fc from 'fast-check'

import { SEPARATORS_BY_LOCALE } from '@/testing/separators'

import {
  formatBushels,
  formatFieldValue,
  formatMoisture,
  formatNumber,
  formatTestWeight,
} from './formatNumber'
import { DEVICE_SEPARATORS } from './locale'
import { parseNumber } from './parseNumber'

function setLocale(locale) {
  Object.assign(DEVICE_SEPARATORS, SEPARATORS_BY_LOCALE[locale])
}

beforeEach(() => setLocale('en'))

describe.each([
  ['en', '1,234,567.5'],
  ['de', '1.234.567,5'],
  ['fr', '1\u202f234\u202f567,5'],
])('in %s', (locale, expectedText) => {
  beforeEach(() => setLocale(locale))

  test("a number has the locale's separators", () => {
    expect(formatNumber(1_234_567.5)).toBe(expectedText)
  })

  test('formatted text parses back to its number', () => {
    const property = fc.property(fc.nat(), fc.nat(4), (significand, decimalCount) => {
      const value = significand / 10 ** decimalCount
      expect(parseNumber(formatNumber(value, 4))).toBe(value)
      expect(parseNumber(formatFieldValue(value))).toBe(value)
    })

    fc.assert(property, {
      seed: 1,
      numRuns: 500,
      examples: [
        [1200, 0],
        [1234, 3],
      ],
    })
  })

  test('a field value stays an integer when its last digit is deleted', () => {
    expect(parseNumber(formatFieldValue(12_500).slice(0, -1))).toBe(1250)
  })
})

test.each([
  ['1,200\u00a0bu', formatBushels, 1200],
  ['667.1\u00a0bu', formatBushels, 667.05],
  ['1,000\u00a0bu', formatBushels, 999.95],
  ['14.0%', formatMoisture, 14],
  ['14.4%', formatMoisture, 14.35],
  ['58.25 lb/bu', formatTestWeight, 58.25],
  ['-120', formatNumber, -120],
  ['0', formatFieldValue, 0],
  ['', formatFieldValue, null],
])('%j is the text that %p gives for %s', (expected, formatValue, value) => {
  expect(formatValue(value)).toBe(expected)
})
