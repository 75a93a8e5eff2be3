import Toast from 'react-native-toast-message'

import { createLoadChange } from '@/testing/factories'
import { dropRequest } from '@/testing/fakeServer'
import { createVoidChange } from '@/testing/ledgerChanges'
import {
  flushSync,
  getDisplayedFarm,
  getQueueItems,
  getQueueStatuses,
  getRequests,
  getSavedAmounts,
  queueOfflineLoads,
  registerSyncHooks,
  restartApp,
  restoreConnection,
  server,
  submitAndFlush,
} from '@/testing/sync'

import { discardFailedMutation, retryFailedMutation } from './changes'

registerSyncHooks()

/** Fills the bin from another device so that the first queued load fails, and returns its item. */
async function overflowQueuedLoad() {
  server.addLoad({ bushels: 9500 })
  await restoreConnection()
  return getQueueItems()[0]
}

function editLoad(mutation, bushels) {
  return submitAndFlush(createLoadChange({ ...mutation.body, bushels }), mutation.id)
}

function getLastIdempotencyKey() {
  return getRequests('/truckloads').at(-1).headers['Idempotency-Key']
}

beforeEach(() => queueOfflineLoads(800))

describe('a failed load', () => {
  test('is kept through a restart', async () => {
    const failedItem = await overflowQueuedLoad()

    await restartApp()

    expect(getQueueItems()).toEqual([{ ...failedItem, status: 'failed' }])
  })

  test('is retried with the same idempotency key', async () => {
    const { mutation } = await overflowQueuedLoad()
    server.addLoad({ direction: 'out', bushels: 1000 })

    await retryFailedMutation(mutation)
    await flushSync()

    expect(getSavedAmounts()).toEqual([9500, 1000, 800])
    expect(getLastIdempotencyKey()).toBe(mutation.id)
  })

  test('is queued once by a double tap on Retry', async () => {
    const { mutation } = await overflowQueuedLoad()
    server.interceptor = dropRequest

    await Promise.all([retryFailedMutation(mutation), retryFailedMutation(mutation)])

    expect(getQueueStatuses()).toEqual(['pending'])
  })

  test('is replaced by its edit, which has a new key and the same load id', async () => {
    const { mutation } = await overflowQueuedLoad()

    await editLoad(mutation, 500)

    expect(server.loads.at(-1)).toMatchObject({ id: mutation.body.id, bushels: 500 })
    expect(getLastIdempotencyKey()).not.toBe(mutation.id)
    expect(getQueueItems()).toEqual([])
  })

  test('reads as already saved when the server has the id of its edit', async () => {
    const { mutation } = await overflowQueuedLoad()
    server.addLoad({ id: mutation.body.id, bushels: 400 })

    await editLoad(mutation, 500)

    expect(Toast.show.mock.lastCall).toMatchObject([{ text1: 'Load already saved' }])
    expect(getSavedAmounts()).toEqual([9500, 400])
  })

  test('is saved by an edit that ends after it was discarded', async () => {
    const { mutation } = await overflowQueuedLoad()
    await discardFailedMutation(mutation)

    await editLoad(mutation, 500)

    expect(getSavedAmounts()).toEqual([9500, 500])
  })
})

describe('the void of a failed load', () => {
  beforeEach(() => submitAndFlush(createVoidChange(getDisplayedFarm().recentEntries[0])))

  test('fails with it and is not sent', async () => {
    await overflowQueuedLoad()

    expect(getQueueItems()).toMatchObject([
      { status: 'failed', dependents: [{ type: 'voidLoad' }] },
    ])
    expect(getRequests('/void')).toEqual([])
  })

  test.each([
    ['retry', retryFailedMutation],
    ['edit', (mutation) => editLoad(mutation, 500)],
  ])('is sent after its %s', async (_, requeueMutation) => {
    const { mutation } = await overflowQueuedLoad()
    server.addLoad({ direction: 'out', bushels: 1000 })

    await requeueMutation(mutation)
    await flushSync()

    expect(server.loads.at(-1)).toMatchObject({ id: mutation.body.id, status: 'voided' })
  })

  test('is discarded with it', async () => {
    const { mutation } = await overflowQueuedLoad()

    await discardFailedMutation(mutation)
    await restartApp()

    expect(getQueueItems()).toEqual([])
    expect(getRequests('/void')).toEqual([])
  })
})
