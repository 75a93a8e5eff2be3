import { createLoadChange, createMutation, createSnapshot } from '@/testing/factories'

import { appendMutations, getUnappliedMutations } from './queue'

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
