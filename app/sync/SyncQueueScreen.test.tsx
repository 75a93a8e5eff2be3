import { screen } from '@testing-library/react-native'

import { createLoad, createLoadChange, createSnapshot } from '@/testing/factories'
import { openFailedList } from '@/testing/failedList'
import {
  createCorrectionChange,
  createTransferChange,
  createVoidChange,
} from '@/testing/ledgerChanges'
import { createReply, mockApi } from '@/testing/mockApi'
import { createFailedQueue } from '@/testing/queues'
import { pressButton, renderApp } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'
import { getQueueStatuses } from '@/testing/sync'

test('a failed load is listed after the user has left its farm', async () => {
  await openFailedList(createLoadChange(), 'notFound', { snapshots: [] })

  expect(screen.getByText('1,000 bu wheat into a bin')).toBeOnTheScreen()
})

test('a failed load shows its ticket', async () => {
  const change = createLoadChange({ ticketNo: '20417', counterparty: 'Creek field' })

  await openFailedList(change, 'notFound', { snapshots: [] })

  expect(screen.getByText(/14.0% moisture · Ticket 20417 · From Creek field$/)).toBeOnTheScreen()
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

test('a move out of a bin that is gone offers no Edit', async () => {
  await openFailedList(createTransferChange(), 'deleted', {
    snapshots: [createSnapshot({ bins: [] })],
  })

  expect(screen.getByRole('button', { name: /^(Edit|Discard)$/ })).toHaveTextContent('Discard')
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
