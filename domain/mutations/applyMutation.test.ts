import {
  createBin,
  createLoad,
  createLoadChange,
  createMutation,
  createSnapshot,
} from '@/testing/factories'

import { applyPendingMutations } from './applyMutation'

function createLoadMutations(...amounts) {
  return amounts.map((bushels) => createMutation(createLoadChange({ bushels })))
}

test('a pending mutation that breaks a rule is skipped', () => {
  const state = applyPendingMutations(createSnapshot(), createLoadMutations(100, 20_000, 300))

  expect(state.bins).toMatchObject([{ currentBu: 400 }])
})

test('a load whose id is in the snapshot is not counted again', () => {
  const load = createLoad({ bushels: 1000 })
  const snapshot = createSnapshot({ bins: [createBin({ currentBu: 1000 })], recentEntries: [load] })

  const state = applyPendingMutations(snapshot, [createMutation(createLoadChange({ id: load.id }))])

  expect(state).toBe(snapshot)
})

test('the snapshot is not modified', () => {
  const snapshot = createSnapshot()

  applyPendingMutations(snapshot, createLoadMutations(100))

  expect(snapshot).toEqual(createSnapshot())
})

test('equal arguments give the same object', () => {
  const snapshot = createSnapshot()
  const mutations = createLoadMutations(100, 200)

  const state = applyPendingMutations(snapshot, mutations)

  expect(applyPendingMutations(snapshot, [...mutations])).toBe(state)
})
