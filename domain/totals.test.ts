import { createBins } from '@/testing/factories'

import {
  calculateAverageMoisture,
  calculateStorageTotal,
  calculateTonnes,
  groupByGrain,
} from './totals'

test('tenths of a bushel sum exactly', () => {
  const bins = createBins({ currentBu: 900.1 }, { currentBu: 900.2 })

  expect(calculateStorageTotal(bins)).toEqual({ currentBu: 1800.3, capacityBu: 20_000 })
})

test('grains are listed largest first, without empty bins', () => {
  const bins = createBins(
    { currentBu: 300, grainType: 'corn' },
    {},
    { currentBu: 200 },
    { currentBu: 200 },
  )

  expect(groupByGrain(bins)).toMatchObject([
    { grainType: 'wheat', bushels: 400 },
    { grainType: 'corn', bushels: 300 },
  ])
})

test.each([
  ['is weighted by bushels', 18, 17],
  ['skips unknown moisture', null, 14],
  ['counts 0 as a reading', 0, 3.5],
])('the average moisture %s', (_, moisturePct, expected) => {
  const bins = createBins({ currentBu: 1000, moisturePct: 14 }, { currentBu: 3000, moisturePct })

  expect(calculateAverageMoisture(bins)).toBe(expected)
})

test('the average moisture is null when no bin has a reading', () => {
  expect(calculateAverageMoisture(createBins({ currentBu: 100, moisturePct: null }))).toBeNull()
})

test("tonnes use each bin's test weight", () => {
  const bins = createBins({ currentBu: 1000 }, { currentBu: 1000, testWeightLbPerBu: 40 })

  expect(calculateTonnes(bins)).toBe(45.4)
})
