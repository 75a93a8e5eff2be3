import { createLoad, createSnapshot, USER_ID } from '@/testing/factories'

import { findLastLoad, getRecentCounterparties } from './recentLoads'

const NOW = new Date('2026-09-01T20:00:00Z')

function findLastLoadWith(overrides) {
  const load = createLoad({ occurredAt: '2026-09-01T08:01:00Z', ...overrides })
  return findLastLoad(createSnapshot({ recentEntries: [load] }), USER_ID, NOW)
}

test('a load is remembered for 12 hours', () => {
  expect(findLastLoadWith({ id: 'load-1' })).toMatchObject({ id: 'load-1' })
})

test.each([
  ['an older load', { occurredAt: '2026-09-01T08:00:00Z' }],
  ["another member's load", { loggedBy: 'user-2' }],
  ['a voided load', { status: 'voided' }],
  ['a move', { transferId: 'transfer-1' }],
  ['a load at a deleted bin', { binId: 'deleted-bin' }],
])('%s is not remembered', (_name, overrides) => {
  expect(findLastLoadWith(overrides)).toBeUndefined()
})

test("a correction of another member's load is not remembered", () => {
  const original = createLoad({ loggedBy: 'user-2', status: 'voided', replacedById: 'load-2' })
  const state = createSnapshot({ recentEntries: [createLoad({ id: 'load-2' }), original] })

  expect(findLastLoad(state, USER_ID, new Date())).toBeUndefined()
})

test('in-loads are offered each recent field once, and no buyer', () => {
  const recentEntries = [
    createLoad({ counterparty: 'Creek field' }),
    createLoad({ counterparty: 'Creek field' }),
    createLoad({ counterparty: 'Elevator', direction: 'out' }),
  ]

  expect(getRecentCounterparties(createSnapshot({ recentEntries }), 'in')).toEqual(['Creek field'])
})
