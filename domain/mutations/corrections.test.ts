import { createBins, createLoad, createLoadChange, createSnapshot } from '@/testing/factories'
import {
  createAdjustmentChange,
  createCorrectionChange,
  createTransferChange,
  createVoidChange,
} from '@/testing/ledgerChanges'
import { applyChanges, getRejection } from '@/testing/rules'

import { linkTransferLoad } from './pendingEntries'

const load = createLoad({ bushels: 1200, netLb: 72_000, testWeightLbPerBu: 60 })
const snapshot = createSnapshot({
  bins: createBins({ currentBu: 1200 }, {}),
  recentEntries: [load],
})
const snapshotWithoutLoad = { ...snapshot, recentEntries: [] }

describe('a void', () => {
  test('of a transfer restores both bins', () => {
    const state = applyChanges(snapshot, createTransferChange())

    const { bins } = applyChanges(state, createVoidChange(state.recentEntries[0]))

    expect(bins).toMatchObject([{ currentBu: 1200 }, { currentBu: 0 }])
  })

  test('of a load older than the recent entries subtracts it', () => {
    const { bins } = applyChanges(snapshotWithoutLoad, createVoidChange(load))

    expect(bins[0].currentBu).toBe(0)
  })

  test('of an older load leaves an amount that was set since', () => {
    const { bins } = applyChanges(
      snapshotWithoutLoad,
      createAdjustmentChange({ expectedCurrentBu: 1200, currentBu: 5000, grainType: 'wheat' }),
      createVoidChange(load),
    )

    expect(bins[0].currentBu).toBe(5000)
  })

  test('of a pending load that has since failed is rejected', () => {
    const change = createVoidChange(createLoad({ isPending: true }))

    expect(getRejection(snapshot, change)).toMatchObject({ reason: 'notFound' })
  })

  test('updates the running balance of later entries', () => {
    const { recentEntries } = applyChanges(
      snapshot,
      createLoadChange({ bushels: 500 }),
      createVoidChange(load),
    )

    expect(recentEntries.map((entry) => entry.resultingBu)).toEqual([500, 0])
  })

  test("of an older transfer updates the running balance of the other bin's entries", () => {
    const loadOut = createLoad({ direction: 'out', bushels: 400, ledgerIndex: 90 })
    const loadIn = createLoad({ binId: 'bin-2', bushels: 400, ledgerIndex: 1 })
    const laterLoad = createLoad({ binId: 'bin-2', ledgerIndex: 2, resultingBu: 1600 })
    const bins = createBins({ currentBu: 1200 }, { currentBu: 1600 })

    const { recentEntries } = applyChanges(
      createSnapshot({ bins, recentEntries: [laterLoad] }),
      createVoidChange(linkTransferLoad(loadOut, loadIn)),
    )

    expect(recentEntries[0].resultingBu).toBe(1200)
  })

  test('names the later load that it would leave without stock', () => {
    const loadOut = createLoadChange({ direction: 'out', bushels: 700 })

    const rejection = getRejection(snapshot, loadOut, createVoidChange(load))

    expect(rejection).toMatchObject({ conflictingLoadId: loadOut.body.id, shortfallBu: 700 })
  })

  test("is independent of an earlier pending load's correction", () => {
    const state = applyChanges(snapshot, createLoadChange({ direction: 'out' }), createLoadChange())
    const [loadIn, loadOut] = state.recentEntries

    const { bins } = applyChanges(
      state,
      createCorrectionChange(loadOut, { bushels: 1100 }),
      createVoidChange(loadIn),
    )

    expect(bins[0].currentBu).toBe(100)
  })
})

describe('a correction', () => {
  test.each([
    ['with no amount keeps the amount', { ticketNo: '7' }, { bushels: 1200, netLb: 72_000 }],
    ['of the test weight converts the weight again', { testWeightLbPerBu: 64 }, { bushels: 1125 }],
    ['of the weight keeps the test weight', { netLb: 60_000 }, { bushels: 1000 }],
    ['to bushels clears the weight', { bushels: 900 }, { bushels: 900, netLb: null }],
  ])('%s', (_, body, expected) => {
    const { recentEntries } = applyChanges(snapshot, createCorrectionChange(load, body))

    expect(recentEntries[0]).toMatchObject(expected)
  })

  test('voids the original and links it to the replacement', () => {
    const change = createCorrectionChange(load, { bushels: 900 })

    const { recentEntries } = applyChanges(snapshot, change)

    expect(recentEntries[1]).toMatchObject({
      status: 'voided',
      affectsStock: false,
      replacedById: change.body.id,
    })
  })

  test('of a transfer is rejected', () => {
    const state = applyChanges(snapshot, createTransferChange())

    const rejection = getRejection(
      state,
      createCorrectionChange(state.recentEntries[0], { bushels: 5 }),
    )

    expect(rejection).toMatchObject({ reason: 'transferNotCorrectable' })
  })
})
