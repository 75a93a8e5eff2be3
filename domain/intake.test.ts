import { createBins } from '@/testing/factories'

import { getBinsForGrain, planIntake } from './intake'

test('the bin with the most free space fills first', () => {
  const bins = createBins({ currentBu: 9000 }, { currentBu: 6000 })

  const { intakes } = planIntake(bins, 4500)

  expect(intakes).toMatchObject([
    { bin: { name: 'Bin 2' }, plannedBu: 4000 },
    { bin: { name: 'Bin 1' }, plannedBu: 500 },
  ])
})

test('equal free space is ordered by name', () => {
  const bins = createBins({ name: 'Bin 10' }, { name: 'Bin 2' })

  const { intakes } = planIntake(bins, 100)

  expect(intakes.map(({ bin }) => bin.name)).toEqual(['Bin 2', 'Bin 10'])
})

test('an intake equal to the free space fits exactly', () => {
  const bins = createBins({ currentBu: 9099.9 }, { currentBu: 9099.8 })

  const plan = planIntake(bins, 1800.3)

  expect(plan).toMatchObject({ overflowBu: 0, remainingSpaceBu: 0 })
})

test('a grain can go to its own bins and to empty ones', () => {
  const bins = createBins({ currentBu: 1 }, { currentBu: 1, grainType: 'corn' }, {})

  const wheatBins = getBinsForGrain(bins, 'wheat')

  expect(wheatBins.map((bin) => bin.name)).toEqual(['Bin 1', 'Bin 3'])
})
