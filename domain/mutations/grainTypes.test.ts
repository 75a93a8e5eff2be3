import { createBin, createGrainType, createLoad, createSnapshot } from '@/testing/factories'
import { applyChanges, getRejection } from '@/testing/rules'

const rye = createGrainType({ name: 'rye', isBuiltIn: false })
const deletion = { type: 'deleteGrainType', grainTypeId: rye.id }

test.each([
  ['case and outer spaces', ' BLÉ '],
  ['Unicode composition', 'ble\u0301'],
])('a name that differs only in %s is a duplicate', (_, name) => {
  const snapshot = createSnapshot({ grainTypes: [createGrainType({ name: 'blé' })] })

  const rejection = getRejection(snapshot, { type: 'createGrainType', body: { id: 'new', name } })

  expect(rejection).toMatchObject({ reason: 'duplicateName' })
})

test.each([
  ['is built in', { grainTypes: [{ ...rye, isBuiltIn: true }] }],
  ['a bin holds', { bins: [createBin({ currentBu: 100, grainType: 'rye' })] }],
  ['a void could restore', { recentEntries: [createLoad({ grainType: 'rye', direction: 'out' })] }],
])('a grain that %s cannot be deleted', (_, overrides) => {
  const snapshot = createSnapshot({ grainTypes: [rye], ...overrides })

  expect(getRejection(snapshot, deletion)).toMatchObject({ reason: 'grainInUse' })
})

test.each([
  ['no longer affects stock', { affectsStock: false }],
  ['is in a deleted bin', { binId: 'bin-9' }],
])('a grain whose only load %s can be deleted', (_, overrides) => {
  const recentEntries = [createLoad({ grainType: 'rye', ...overrides })]

  const { grainTypes } = applyChanges(
    createSnapshot({ grainTypes: [rye], recentEntries }),
    deletion,
  )

  expect(grainTypes).toEqual([])
})
