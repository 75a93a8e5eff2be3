import { createLoadChange, createMutation, createSnapshot } from '@/testing/factories'

import { appendMutations, failMutation, getUnappliedMutations } from './queue'

function failFirstChange(changes, reason) {
  const mutations = changes.map(createMutation)
  return failMutation(appendMutations([], mutations), mutations[0], { reason })
}

test.each([
  [4, 1],
  [5, 0],
  [6, 0],
])('at revision %i, a mutation accepted at 5 is applied %i times', (revision, expectedCount) => {
  const item = { status: 'accepted', revision: 5, mutation: createMutation(createLoadChange()) }

  expect(getUnappliedMutations([item], createSnapshot({ revision }))).toHaveLength(expectedCount)
})

test("another farm's mutation is not applied", () => {
  const items = appendMutations([], [createMutation({ ...createLoadChange(), farmId: 'farm-2' })])

  expect(getUnappliedMutations(items, createSnapshot())).toEqual([])
})

test('a failed yard takes its element, bin and load with it, and no other load', () => {
  const dependents = [
    { type: 'createElement', elementId: 'element-2', body: { yardId: 'yard-2' } },
    { type: 'createBin', yardId: 'yard-2', body: { id: 'bin-2', layoutElementId: 'element-2' } },
    createLoadChange({ binId: 'bin-2' }),
  ]
  const changes = [
    { type: 'createYard', body: { id: 'yard-2' } },
    ...dependents,
    createLoadChange(),
  ]

  const items = failFirstChange(changes, 'limitExceeded')

  expect(items).toMatchObject([{ status: 'failed', dependents }, { status: 'pending' }])
})

test.each([
  ['fails with its grain type', 'limitExceeded', 'farm-1', 1],
  ['is sent when the grain type already exists', 'duplicateName', 'farm-1', 0],
  ['on another farm is independent of a grain type', 'limitExceeded', 'farm-2', 0],
])('a load %s', (_, reason, farmId, expectedDependentCount) => {
  const changes = [
    { type: 'createGrainType', body: { id: 'grain-rye', name: 'rye' } },
    { ...createLoadChange({ grainType: 'rye' }), farmId },
  ]

  const [failedItem] = failFirstChange(changes, reason)

  expect(failedItem.dependents).toHaveLength(expectedDependentCount)
})
