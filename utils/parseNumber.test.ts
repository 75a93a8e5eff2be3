import fc from 'fast-check'

import { SEPARATORS_BY_LOCALE } from '@/testing/separators'

import { parseNumber } from './parseNumber'

describe.each(Object.entries(SEPARATORS_BY_LOCALE))('in %s', (_, separators) => {
  test.each([
    ['1200', 1200],
    ['1 200', 1200],
    ['1\u00a0200', 1200],
    ['1\u202f200 000', 1_200_000],
    ["1'200", 1200],
    ['1200.5', 1200.5],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1 200,5', 1200.5],
    ['1,200,000', 1_200_000],
    ['14,5', 14.5],
    ['14.5%', 14.5],
    ['14,5 %', 14.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['0,125', 0.125],
    ['14.', 14],
    ['007', 7],
    ['  14.5\n', 14.5],
    ['-3', -3],
    ['−3', -3],
    ['-0', 0],
  ])('%j reads as %d', (text, expected) => {
    expect(parseNumber(text, separators)).toBe(expected)
  })

  test.each(['', ' ', '.', '-', '%', 'NaN', 'Infinity', '1e3', '0x10', '12O0', '1/2', '1-2'])(
    '%j is not a number',
    (text) => {
      expect(parseNumber(text, separators)).toBeNull()
    },
  )

  test.each(['12 5', '1 2000', '1.2.3', '1,,200', '1,20,0', '14,5.2', '14\t500', '14\n500'])(
    '%j has a misplaced separator',
    (text) => {
      expect(parseNumber(text, separators)).toBeNull()
    },
  )

  test('a result has exactly the significant digits of its text', () => {
    const getSignificantDigits = (text) => text.replace(/[-.,' %]/g, '').replace(/^0+|0+$/g, '')
    const texts = fc.string({ unit: fc.constantFrom(..."0112359.,' -%ex"), maxLength: 7 })

    const property = fc.property(texts, (text) => {
      const value = parseNumber(text, separators)
      fc.pre(value !== null)
      expect(getSignificantDigits(String(value))).toBe(getSignificantDigits(text))
    })

    fc.assert(property, { seed: 1, numRuns: 500 })
  })
})

test.each([
  ['1,200', 'en', 1200],
  ['1,200', 'de', 1.2],
  ['1,200', 'fr', 1.2],
  ['1.200', 'en', 1.2],
  ['1.200', 'de', 1200],
  ['1.200', 'fr', 1.2],
  ['1,2000', 'en', null],
  ['1200,000', 'en', null],
  ['01,200', 'en', null],
  ['1.2000', 'de', null],
])('%j in %s reads as %s', (text, locale, expected) => {
  expect(parseNumber(text, SEPARATORS_BY_LOCALE[locale])).toBe(expected)
})
