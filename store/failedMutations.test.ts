import Toast from 'react-native-toast-message'

import { createLoadChange } from '@/testing/factories'
import { dropRequest } from '@/testing/fakeServer'
import { createCorrectionChange } from '@/testing/ledgerChanges'
import { createErrorReply } from '@/testing/mockApi'
import {
  flushSync,
  getDisplayedBu,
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

import { discardFailedMutation, retryFailedMutations } from './changes'
import { syncChanges } from './sync/runner'

registerSyncHooks()

/** Fills the bin from another device so that the first queued load fails, and returns its item. */
async function overflowQueuedLoad() {
  server.addLoad({ bushels: 9500 })
  await restoreConnection()
  return getQueueItems()[0]
}

/** Saves the queued load but answers 500 until it fails, then goes offline. Returns its item. */
async function failSavedLoad() {
  // As on a busy farm, no entry id in the snapshot reveals that the load is already counted.
  server.recentEntryCount = 0
  server.interceptor = (request, handleRequest) => {
    const reply = handleRequest()
    return request.method === 'get' ? reply : createErrorReply(500, 'internalError')
  }
  while (getQueueStatuses().includes('pending')) await syncChanges()
  server.interceptor = dropRequest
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

    await retryFailedMutations([mutation])
    await flushSync()

    expect(getSavedAmounts()).toEqual([9500, 1000, 800])
    expect(getLastIdempotencyKey()).toBe(mutation.id)
  })

  test('is queued once by a double tap on Retry', async () => {
    const { mutation } = await overflowQueuedLoad()
    server.interceptor = dropRequest

    await Promise.all([retryFailedMutations([mutation]), retryFailedMutations([mutation])])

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

describe('a load that failed on server errors although it was saved', () => {
  test('is not counted twice while its retry waits', async () => {
    const { mutation } = await failSavedLoad()

    await retryFailedMutations([mutation])

    expect(getDisplayedBu()).toBe(800)
  })

  test('is not counted twice while its edit waits', async () => {
    const { mutation } = await failSavedLoad()

    await editLoad(mutation, 500)

    expect(getDisplayedBu()).toBe(800)
  })

  test('is counted once after its retry is answered', async () => {
    const { mutation } = await failSavedLoad()
    await retryFailedMutations([mutation])

    await restoreConnection()

    expect(getDisplayedBu()).toBe(800)
    expect(getQueueItems()).toEqual([])
  })
})

test('a load that overflows is saved with the correction that followed it', async () => {
  await submitAndFlush(
    createCorrectionChange(getDisplayedFarm().recentEntries[0], { bushels: 450 }),
  )

  await overflowQueuedLoad()

  expect(getSavedAmounts()).toEqual([9500, 450])
})
