import { screen } from '@testing-library/react-native'

import { createSetStockChange } from '@/domain/adjustments'
import { usePreferencesStore } from '@/store/usePreferencesStore'
import {
  createBin,
  createBins,
  createLoad,
  createLoadChange,
  createSnapshot,
} from '@/testing/factories'
import {
  createCorrectionChange,
  createTransferChange,
  createVoidChange,
} from '@/testing/ledgerChanges'
import { createReply, mockApi } from '@/testing/mockApi'
import { createFailedQueue } from '@/testing/queues'
import { fillField, pressButton, renderApp } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'
import { getQueueStatuses } from '@/testing/sync'

const KNOWN_BIN = createBin({ currentBu: 1000 })
const SET_AMOUNT = createSetStockChange('entry-1', KNOWN_BIN, { ...KNOWN_BIN, currentBu: 950 })

async function openFailedList(change, reason, { snapshots = [createSnapshot()], ...details } = {}) {
  await renderApp({ snapshots, queue: createFailedQueue(change, reason, details) })
  await pressButton(/saved/)
}

function openStaleAmount() {
  const recentEntries = [createLoad({ bushels: 500, resultingBu: 1500 })]
  const snapshot = createSnapshot({ bins: [createBin({ currentBu: 1500 })], recentEntries })
  return openFailedList(SET_AMOUNT, 'stockChanged', { snapshots: [snapshot] })
}

test('a failed load is listed after the user has left its farm', async () => {
  await openFailedList(createLoadChange(), 'notFound', { snapshots: [] })

  expect(screen.getByText('1,000 bu wheat into a bin')).toBeOnTheScreen()
})

test('a failed load shows its ticket', async () => {
  const change = createLoadChange({ ticketNo: '20417', counterparty: 'Creek field' })

  await openFailedList(change, 'notFound', { snapshots: [] })

  expect(screen.getByText(/14.0% · Ticket 20417 · From Creek field$/)).toBeOnTheScreen()
})

test('Retry all resends every load that needs no answer', async () => {
  const reasons = ['subscriptionRequired', 'predatesAdjustment', 'subscriptionRequired']
  await renderApp({
    queue: reasons.flatMap((reason) => createFailedQueue(createLoadChange(), reason)),
  })
  await pressButton(/saved/)

  await pressButton('Retry all')

  expect(getQueueStatuses()).toEqual(['failed', 'pending', 'pending'])
})

test('a retried load waits to sync', async () => {
  await openFailedList(createLoadChange(), 'overCapacity')

  await pressButton('Retry')

  expect(screen.getByRole('heading', { name: 'Waiting to sync' })).toBeOnTheScreen()
})

test('a discarded load leaves the queue', async () => {
  await openFailedList(createLoadChange(), 'overCapacity')

  await pressButton('Discard')
  await pressButton('Discard it')

  expect(getQueuedMutations()).toEqual([])
})

test('an edited load keeps its id and its time', async () => {
  const original = { id: 'load-1', occurredAt: '2026-09-01T12:00:00.000Z' }
  await openFailedList(createLoadChange(original), 'overCapacity')

  await pressButton('Edit')
  await fillField('Bushels', '500')
  await pressButton('Save load')

  expect(getQueuedMutations()).toMatchObject([{ body: { ...original, bushels: 500 } }])
})

test('an edited load does not become the last load', async () => {
  await openFailedList(createLoadChange({ occurredAt: '2026-09-01T12:00:00Z' }), 'overCapacity')

  await pressButton('Edit')
  await pressButton('Save load')

  expect(usePreferencesStore.getState().lastSavedLoadId).toBeUndefined()
})

test('an edited move keeps its grain', async () => {
  const snapshots = [createSnapshot({ bins: createBins({ currentBu: 1000 }, {}) })]
  await openFailedList(createTransferChange({ grainType: 'corn' }), 'grainMismatch', { snapshots })

  await pressButton('Edit')

  expect(screen.getByRole('button', { name: 'Save move' })).toBeDisabled()
})

test('an amount reopens with its figure while the bin is unchanged', async () => {
  await openFailedList(SET_AMOUNT, 'roleForbidden', {
    snapshots: [createSnapshot({ bins: [KNOWN_BIN] })],
  })

  await pressButton('Edit')

  expect(screen.getByLabelText('Amount in the bin')).toHaveDisplayValue('950')
})

test('an amount that missed a load shows that load', async () => {
  await openStaleAmount()

  await pressButton('Edit')

  expect(screen.getByText('+500.0 bu')).toBeOnTheScreen()
})

test('an amount that missed a load must be entered again', async () => {
  await openStaleAmount()

  await pressButton('Edit')

  expect(screen.getByLabelText('Amount in the bin')).toHaveDisplayValue('')
})

test('a failed correction shows its figures', async () => {
  const change = createCorrectionChange(createLoad(), { bushels: 1234, ticketNo: '20417' })

  await openFailedList(change, 'loadVoided')

  expect(screen.getByText(/Change to 1,234 bu · Ticket 20417$/)).toBeOnTheScreen()
})

test('a load that may already be counted is answered in the list', async () => {
  await openFailedList(createLoadChange(), 'predatesAdjustment')

  await pressButton('Yes, only log it')

  expect(getQueuedMutations()).toMatchObject([{ body: { isIncludedInAdjustment: true } }])
})

test('a void that a later load blocked names that load', async () => {
  const laterLoad = createLoad({ id: 'load-2', direction: 'out', bushels: 600 })
  mockApi.onGet('/truckloads/load-2').reply(() => createReply(laterLoad))

  await openFailedList(createVoidChange(createLoad()), 'insufficientStock', {
    conflictingLoadId: 'load-2',
  })

  expect(screen.getByText(/^That load: Wheat out of Bin 1 · 600 bu/)).toBeOnTheScreen()
})

test('a void of a load that was corrected does not read as done', async () => {
  await openFailedList(createVoidChange(createLoad()), 'loadVoided', {
    conflictingLoadId: 'load-2',
  })

  expect(screen.getByText('Someone corrected this load first')).toBeOnTheScreen()
})
