import { createBins, createLoadChange, createSnapshot } from '@/testing/factories'
import { createAdjustmentChange, createTransferChange } from '@/testing/ledgerChanges'
import { applyChanges, getRejection } from '@/testing/rules'

describe('a load', () => {
  test("gives an empty bin its grain's default test weight", () => {
    const { bins } = applyChanges(createSnapshot(), createLoadChange({ grainType: 'corn' }))

    expect(bins).toMatchObject([{ testWeightLbPerBu: 56 }])
  })

  test('takes the stored spelling of its grain', () => {
    const { bins } = applyChanges(createSnapshot(), createLoadChange({ grainType: ' Wheat' }))

    expect(bins).toMatchObject([{ grainType: 'wheat' }])
  })

  test('stores blank ticket text as null', () => {
    const change = createLoadChange({ ticketNo: '', counterparty: '' })

    const { recentEntries } = applyChanges(createSnapshot(), change)

    expect(recentEntries).toMatchObject([{ ticketNo: null, counterparty: null }])
  })

  test.each([
    [{ grainType: 'flax' }, 'unknownGrain'],
    [{ binId: 'bin-9' }, 'deleted'],
  ])('with %j is rejected as %s', (body, reason) => {
    expect(getRejection(createSnapshot(), createLoadChange(body))).toMatchObject({ reason })
  })

  test('is applied in queue order after the clock moves back', () => {
    const { bins } = applyChanges(
      createSnapshot(),
      createLoadChange({ bushels: 1000, occurredAt: '2026-09-02T12:00:00Z' }),
      createLoadChange({ bushels: 400, occurredAt: '2026-09-02T10:00:00Z', direction: 'out' }),
    )

    expect(bins).toMatchObject([{ currentBu: 600 }])
  })
})

describe('after a synced setStock from a clock that is two hours fast', () => {
  const snapshot = createSnapshot({
    bins: createBins({
      currentBu: 1000,
      lastSetStockAt: '2026-09-02T12:00:00Z',
      lastSetStockClientTime: '2026-09-02T14:00:00Z',
    }),
  })

  test.each([
    ['13:50', true, 1000],
    ['13:50', false, 2000],
    ['13:50', null, 2000],
    ['14:10', true, 2000],
  ])('a load at %s with the answer %s leaves %i bu', (time, isIncludedInAdjustment, expectedBu) => {
    const occurredAt = `2026-09-02T${time}:00Z`

    const { bins } = applyChanges(
      snapshot,
      createLoadChange({ occurredAt, isIncludedInAdjustment }),
    )

    expect(bins).toMatchObject([{ currentBu: expectedBu }])
  })
})

describe('a transfer', () => {
  const snapshot = createSnapshot({
    bins: createBins({ currentBu: 1000, moisturePct: 20 }, {}, { currentBu: 9900 }),
  })

  test('moves bushels with their grain and moisture', () => {
    const [source, destination] = applyChanges(snapshot, createTransferChange()).bins

    expect(source.currentBu).toBe(600)
    expect(destination).toMatchObject({ currentBu: 400, grainType: 'wheat', moisturePct: 20 })
  })

  test('through a dryer delivers the dried bushels', () => {
    const { bins } = applyChanges(snapshot, createTransferChange({ targetMoisturePct: 15 }))

    expect(bins[1]).toMatchObject({ currentBu: 376.5, moisturePct: 15 })
  })

  test.each([
    ['into its source', { destinationBinId: 'bin-1' }, { field: 'destinationBinId' }],
    ['above the stock', { bushels: 1100 }, { binId: 'bin-1', shortfallBu: 100 }],
    ['of another grain', { grainType: 'corn' }, { binId: 'bin-1', reason: 'grainMismatch' }],
    ['above the capacity', { destinationBinId: 'bin-3' }, { binId: 'bin-3', overflowBu: 300 }],
  ])('%s is rejected', (_, body, expected) => {
    expect(getRejection(snapshot, createTransferChange(body))).toMatchObject(expected)
  })

  test('that its emptied source already counts moves the earlier grain', () => {
    const { bins } = applyChanges(
      createSnapshot({ bins: createBins({}, {}) }),
      createLoadChange({ bushels: 400, grainType: 'corn' }),
      createAdjustmentChange({ expectedCurrentBu: 400, currentBu: 0 }),
      createTransferChange({ occurredAt: '2020-01-01T00:00:00Z', isIncludedInAdjustment: true }),
    )

    expect(bins).toMatchObject([{ currentBu: 0 }, { currentBu: 400, grainType: 'corn' }])
  })

  test('stops affecting only the bin whose amount is then set', () => {
    const { recentEntries } = applyChanges(
      snapshot,
      createTransferChange(),
      createAdjustmentChange({ expectedCurrentBu: 600, currentBu: 0 }),
    )

    expect(recentEntries.slice(1)).toMatchObject([
      { binId: 'bin-2', affectsStock: true, transferCounterpart: { affectsStock: false } },
      { binId: 'bin-1', affectsStock: false, transferCounterpart: { affectsStock: true } },
    ])
  })
})
