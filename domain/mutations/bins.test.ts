import { BIN_ID, createElement, createLoad, createSnapshot, YARD_ID } from '@/testing/factories'
import { applyChanges, getRejection } from '@/testing/rules'

describe('a new bin', () => {
  const geometry = { shape: 'roundHopper', unit: 'ft', diameter: 30, eaveHeight: 20, coneHeight: 6 }
  const body = { id: BIN_ID, layoutElementId: 'element-1', name: 'Bin 1', ...geometry }
  const change = { type: 'createBin', yardId: YARD_ID, body }

  function createSnapshotWithElement(overrides) {
    return createSnapshot({ bins: [], layoutElements: [createElement(overrides)] })
  }

  test('starts empty with its calculated capacity', () => {
    const { bins } = applyChanges(createSnapshotWithElement(), change)

    expect(bins).toMatchObject([{ currentBu: 0, capacityBu: 12_497 }])
  })

  test('gives its element a kind and a footprint', () => {
    const { layoutElements } = applyChanges(createSnapshotWithElement({ width: 5 }), change)

    expect(layoutElements).toMatchObject([{ binId: BIN_ID, kind: 'hopperBin', width: 9.14 }])
  })

  test.each([
    [{ binId: 'bin-9' }, 'elementHasBin'],
    [{ kind: 'shed' }, 'invalidField'],
    [{ yardId: 'yard-2' }, 'invalidField'],
  ])('on an element with %j is rejected as %s', (overrides, reason) => {
    expect(getRejection(createSnapshotWithElement(overrides), change)).toMatchObject({ reason })
  })
})

describe('an edit', () => {
  const snapshot = createSnapshot({ recentEntries: [createLoad()] })

  function createEdit(body) {
    return { type: 'updateBin', binId: BIN_ID, body }
  }

  test('that clears the rated capacity restores the formula', () => {
    const { bins } = applyChanges(snapshot, createEdit({ ratedCapacityBu: null }))

    expect(bins).toMatchObject([{ capacityBu: 11_361 }])
  })

  test('of the shape replaces the dimensions and the footprint', () => {
    const state = applyChanges(snapshot, createEdit({ shape: 'rectFlat', length: 60, width: 40 }))

    expect(state).toMatchObject({
      bins: [{ diameter: null }],
      layoutElements: [{ kind: 'flatStorage', width: 18.29, height: 12.19 }],
    })
  })

  test('of a rated bin still requires valid dimensions', () => {
    expect(getRejection(snapshot, createEdit({ diameter: 201 }))).toMatchObject({
      field: 'diameter',
    })
  })

  test('of the name is shown on its entries', () => {
    const { recentEntries } = applyChanges(snapshot, createEdit({ name: 'Hopper' }))

    expect(recentEntries).toMatchObject([{ binName: 'Hopper' }])
  })
})
