import { createBins, createSnapshot } from '@/testing/factories'

import { createLoadChanges } from './loadChanges'

const IDS = { loadId: 'load-1', overflowLoadId: 'load-2' }
const STATE = createSnapshot({ bins: createBins({ currentBu: 9500 }, {}) })
const SPLIT_DRAFT = {
  direction: 'in',
  grainType: 'wheat',
  binId: 'bin-1',
  overflowBinId: 'bin-2',
  note: '',
}

test('a split keeps the scale weights in its note', () => {
  const amount = { grossLb: 76_000, tareLb: 28_000 }

  const [firstPart] = createLoadChanges(STATE, IDS, { ...SPLIT_DRAFT, amount })

  expect(firstPart.body.note).toBe(
    'Part of a load of 800 bu, gross 76000 lb, tare 28000 lb, net 48000 lb',
  )
})

test('a load that fits after all is not split', () => {
  const changes = createLoadChanges(STATE, IDS, { ...SPLIT_DRAFT, amount: { bushels: 500 } })

  expect(changes).toHaveLength(1)
})

test("a weighed load into an empty bin uses the grain's test weight", () => {
  const draft = { ...SPLIT_DRAFT, binId: 'bin-2', grainType: 'corn', amount: { netLb: 56_000 } }

  const [change] = createLoadChanges(STATE, IDS, draft)

  expect(change.body.testWeightLbPerBu).toBe(56)
})

test.each([
  ['wheat', 64],
  ['corn', 56],
])('wheat at 64 lb/bu that is logged again as %s is divided by %i', (grainType, expected) => {
  const original = { binId: 'bin-2', grainType: 'wheat', testWeightLbPerBu: 64 }
  const draft = { ...SPLIT_DRAFT, binId: 'bin-2', grainType, amount: { netLb: 64_640 } }

  const [change] = createLoadChanges(STATE, IDS, draft, original)

  expect(change.body.testWeightLbPerBu).toBe(expected)
})
