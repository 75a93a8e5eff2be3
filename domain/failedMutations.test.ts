import { createLoad, createLoadChange, createMutation } from '@/testing/factories'
import {
  createAdjustmentChange,
  createCorrectionChange,
  createTransferChange,
  createVoidChange,
} from '@/testing/ledgerChanges'

import { discardFailedItem, failMutation, requeueFailedItem } from './failedMutations'
import { appendMutations } from './queue'

const BIN = createMutation({ type: 'createBin', body: { id: 'bin-1' } })
const BIN_EDIT = createMutation({ type: 'updateBin', binId: 'bin-1', body: { name: 'Big steel' } })
const LOAD = createMutation(createLoadChange({ id: 'load-1', bushels: 900 }))
const VOID = createMutation(createVoidChange(createLoad({ id: 'load-1' })))
const CORRECTION = createMutation(
  createCorrectionChange(createLoad({ id: 'load-1' }), { id: 'load-2', bushels: 450 }),
)

function failFirstChange(changes, reason, details = {}) {
  const mutations = changes.map(createMutation)
  const rejection = { reason, message: reason, ...details }
  return failMutation(appendMutations([], mutations), mutations[0], rejection)
}

test('a rejected load that was already corrected is sent again as corrected', () => {
  expect(failFirstChange([LOAD, CORRECTION], 'overCapacity')).toMatchObject([
    { status: 'pending', mutation: { type: 'createLoad', body: { id: 'load-2', bushels: 450 } } },
  ])
})

test('a rejected load keeps its answer through a correction that has none', () => {
  const load = createLoadChange({ id: 'load-1', isIncludedInAdjustment: true })
  const correction = createCorrectionChange(CORRECTION.load, { isIncludedInAdjustment: null })

  const [item] = failFirstChange([load, correction], 'subscriptionRequired')

  expect(item.mutation.body.isIncludedInAdjustment).toBe(true)
})

test.each([
  ['is dropped when the bin is already empty', 0, []],
  ['fails when the bin has another amount', 300, ['failed']],
])('a stale "Mark empty" %s', (_, currentBu, expectedStatuses) => {
  const change = createAdjustmentChange({ expectedCurrentBu: 500, currentBu: 0 })

  const items = failFirstChange([change], 'stockChanged', { currentBu })

  expect(items.map((item) => item.status)).toEqual(expectedStatuses)
})

test('a rejected load that was already voided is dropped', () => {
  expect(failFirstChange([LOAD, VOID], 'overCapacity')).toEqual([])
})

test('the void of a rejected correction voids the original load', () => {
  const laterVoid = createMutation(createVoidChange(createLoad({ id: 'load-2' })))

  expect(failFirstChange([CORRECTION, laterVoid], 'overCapacity')).toMatchObject([
    { status: 'pending', mutation: { type: 'voidLoad', load: { id: 'load-1' } } },
  ])
})

test('after a server error, a void is held with its load', () => {
  expect(failFirstChange([LOAD, VOID], 'internalError')).toMatchObject([
    { status: 'failed', mutation: LOAD, dependents: [VOID] },
  ])
})

test('held mutations follow a retried one', () => {
  const items = requeueFailedItem(failFirstChange([BIN, LOAD], 'limitExceeded'), BIN.id, [BIN])

  expect(items).toMatchObject(appendMutations([], [BIN, LOAD]))
})

test("discarding a bin's setup drops its edits and keeps its loads", () => {
  const items = discardFailedItem(
    failFirstChange([BIN, BIN_EDIT, LOAD, CORRECTION], 'elementHasBin'),
    BIN,
  )

  expect(items.map((item) => item.mutation)).toEqual([LOAD, CORRECTION])
})

test("discarding a bin's setup keeps its moves", () => {
  const transfer = createMutation(createTransferChange())

  const items = discardFailedItem(failFirstChange([BIN, transfer], 'elementHasBin'), BIN)

  expect(items.map((item) => item.mutation)).toEqual([transfer])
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
