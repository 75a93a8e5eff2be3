import AsyncStorage from '@react-native-async-storage/async-storage'

import { FARM_ID, USER_ID } from '@/testing/factories'
import { deliverRequest } from '@/testing/fakeServer'
import {
  getDisplayedBu,
  getQueueItems,
  getSavedAmounts,
  interceptStorageWrites,
  logLoad,
  queueOfflineLoads,
  registerSyncHooks,
  restartApp,
  restoreConnection,
  server,
} from '@/testing/sync'
import { StorageError } from '@/utils/errors'

import { getFarmKey, getUserKey, writeJson } from './storage'
import { syncChanges } from './sync/runner'
import { useSyncStore } from './useSyncStore'

const FARM_KEY = getFarmKey(USER_ID, FARM_ID)
const QUEUE_KEY = getUserKey(USER_ID, 'queue')

registerSyncHooks()

test('the value limit counts bytes, not characters', async () => {
  await expect(writeJson('key', 'x'.repeat(700_000))).resolves.toBeUndefined()
  await expect(writeJson('key', '麦'.repeat(700_000))).rejects.toBeInstanceOf(StorageError)
})

test('a load whose acceptance cannot be stored is saved once', async () => {
  await queueOfflineLoads(1200)
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'))

  await restoreConnection()
  await syncChanges()

  expect(getSavedAmounts()).toEqual([1200])
  expect(getQueueItems()).toEqual([])
})

test('a snapshot that cannot be stored is a sync error, and the total stays correct', async () => {
  interceptStorageWrites((key) => {
    if (key === FARM_KEY) throw new Error('disk is full')
  })

  await logLoad({ bushels: 1200 })
  await restartApp()

  expect(useSyncStore.getState().error).toBeInstanceOf(StorageError)
  expect(getDisplayedBu()).toBe(1200)
})

test.each([FARM_KEY, getUserKey(USER_ID, 'farmIds'), getUserKey(USER_ID, 'preferences')])(
  'the app starts and syncs when %s is unreadable',
  async (key) => {
    await queueOfflineLoads(1200)
    await AsyncStorage.setItem(key, '{')
    server.interceptor = deliverRequest

    await restartApp()

    expect(getSavedAmounts()).toEqual([1200])
    expect(getDisplayedBu()).toBe(1200)
  },
)

test('an unreadable queue stops the launch and is not overwritten', async () => {
  await AsyncStorage.setItem(QUEUE_KEY, '[{')

  await expect(restartApp()).rejects.toThrow(SyntaxError)

  expect(await AsyncStorage.getItem(QUEUE_KEY)).toBe('[{')
})
