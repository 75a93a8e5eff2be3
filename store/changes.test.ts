import AsyncStorage from '@react-native-async-storage/async-storage'

import { BIN_ID, createLoadChange, FARM_ID } from '@/testing/factories'
import { dropRequest } from '@/testing/fakeServer'
import {
  deferResponses,
  getDisplayedBu,
  getDisplayedFarm,
  getQueueItems,
  getSavedAmounts,
  logLoad,
  queueOfflineLoads,
  registerSyncHooks,
  restartApp,
  restoreConnection,
  server,
  submitAndFlush,
} from '@/testing/sync'
import { describeError } from '@/utils/describeError'
import { StorageError } from '@/utils/errors'

import { previewChanges, submitChanges } from './changes'

registerSyncHooks()

test('a load is displayed as pending before the server responds', async () => {
  const releaseResponses = deferResponses()

  await logLoad({ bushels: 1200 })
  const farm = getDisplayedFarm()
  await releaseResponses()

  expect(farm).toMatchObject({ bins: [{ currentBu: 1200 }], recentEntries: [{ isPending: true }] })
})

test('a cold start with no connection displays the cache with the queued loads', async () => {
  await logLoad({ bushels: 1000 })
  await queueOfflineLoads(200)

  await restartApp()

  expect(getDisplayedBu()).toBe(1200)
})

test('a batch with one rejected change stores none', async () => {
  const changes = [createLoadChange(), createLoadChange({ grainType: 'corn' })]

  const error = await submitChanges(FARM_ID, changes).catch((error) => error)

  expect(error.rejection.reason).toBe('grainMismatch')
  expect(getQueueItems()).toEqual([])
})

test('the same load submitted twice at once is saved once', async () => {
  const change = createLoadChange({ bushels: 1200 })

  await Promise.allSettled([submitAndFlush(change), submitAndFlush(change)])

  expect(getSavedAmounts()).toEqual([1200])
  expect(getQueueItems()).toEqual([])
})

test('an undefined field keeps its value, as it does on the server', async () => {
  server.interceptor = dropRequest

  await submitAndFlush({
    type: 'updateBin',
    binId: BIN_ID,
    body: { name: undefined, notes: 'Fan' },
  })

  expect(getDisplayedFarm().bins).toMatchObject([{ name: 'Bin 1', notes: 'Fan' }])
})

test('a preview stores nothing', () => {
  const { value } = previewChanges(getDisplayedFarm(), [createLoadChange({ bushels: 1200 })])

  expect(value.bins).toMatchObject([{ currentBu: 1200 }])
  expect(getQueueItems()).toEqual([])
})

test('a load that storage refuses is reported, and is neither displayed nor sent', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'))

  const error = await logLoad().catch((error) => error)
  await restoreConnection()

  expect(describeError(error).title).toBe("Couldn't save on this phone")
  expect(getDisplayedBu()).toBe(0)
  expect(getSavedAmounts()).toEqual([])
})

test('a refused write does not block the next load', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'))

  await Promise.allSettled([logLoad({ bushels: 100 }), logLoad({ bushels: 200 })])

  expect(getSavedAmounts()).toEqual([200])
})

test('changes that take the queue above 1 MB are refused', async () => {
  const changes = Array.from({ length: 800 }, () =>
    createLoadChange({ bushels: 1, note: 'x'.repeat(1000) }),
  )

  const submission = submitChanges(FARM_ID, changes)

  await expect(submission).rejects.toBeInstanceOf(StorageError)
})
