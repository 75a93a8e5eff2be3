import { createBin, createSnapshot } from '@/testing/factories'

import { getAvailableBu, getFillPct, getNextBinName, getTestWeight, isAboveDry } from './bins'

const { grainTypes } = createSnapshot()

test.each([
  [9999.9, 0.1],
  [10_500, 0],
])('a 10,000 bu bin with %d bu has %d bu available', (currentBu, expected) => {
  expect(getAvailableBu(createBin({ currentBu }))).toBe(expected)
})

test.each([
  [0, 0],
  [0.1, 1],
  [1200, 12],
  [9999.9, 99],
  [10_000, 100],
])('a 10,000 bu bin with %d bu is %d percent full', (currentBu, expected) => {
  expect(getFillPct(createBin({ currentBu }))).toBe(expected)
})

test('a total with no capacity is 0 percent full', () => {
  expect(getFillPct({ currentBu: 0, capacityBu: 0 })).toBe(0)
})

test.each([
  ["the bin's for the grain that it holds", 'wheat', 62],
  ['the default for another grain', 'corn', 56],
])('the test weight is %s', (_, grainName, expected) => {
  const bin = createBin({ currentBu: 100, testWeightLbPerBu: 62 })

  expect(getTestWeight(bin, grainName, grainTypes)).toBe(expected)
})

test.each([
  [14.5499, false],
  [14.55, true],
  [null, false],
])('isAboveDry for moisture %s and a limit of 14.5 is %s', (moisturePct, expected) => {
  expect(isAboveDry(createBin({ currentBu: 100, moisturePct }), grainTypes)).toBe(expected)
})

test.each([
  [[], undefined, 'Bin 1'],
  [['Bin 3', 'Bin 8', 'Hopper 20'], 'Bin 3', 'Bin 9'],
  [['Quonset'], 'Quonset', 'Quonset 2'],
])('the next name among %j after %s is %s', (names, baseName, expected) => {
  const bins = names.map((name) => createBin({ name }))

  expect(getNextBinName(bins, baseName)).toBe(expected)
})

test('the next name stays within the length limit', () => {
  expect(getNextBinName([], 'x'.repeat(60))).toHaveLength(60)
})
