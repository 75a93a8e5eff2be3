import AsyncStorage from '@react-native-async-storage/async-storage'

import { FARM_ID, USER_ID } from '@/testing/factories'
import { dropRequest, dropResponse, FIRST_USER } from '@/testing/fakeServer'
import { createErrorReply, createReply } from '@/testing/mockApi'
import {
  deferResponses,
  flushSync,
  getDisplayedBu,
  getDisplayedFarm,
  getQueueStatuses,
  getRequests,
  logLoad,
  registerSyncHooks,
  restartApp,
  server,
} from '@/testing/sync'

import { getFarmKey } from '../storage'
import { requireUser, updateUser } from '../useSessionStore'
import { useSyncStore } from '../useSyncStore'
import { syncAccount, syncChanges } from './runner'

registerSyncHooks()

beforeEach(() => useSyncStore.setState({ openFarmId: FARM_ID }))

test('a poll sends the cached ETag in If-None-Match', async () => {
  await syncChanges()

  expect(getRequests('/snapshot').at(-1).headers['If-None-Match']).toBe('"1-editor"')
})

test('304 keeps the cached snapshot', async () => {
  const previousFarm = getDisplayedFarm()

  await syncChanges()

  expect(getDisplayedFarm()).toBe(previousFarm)
  expect(useSyncStore.getState().error).toBeNull()
})

test('a pull keeps the identity of unchanged entities', async () => {
  const previousFarm = getDisplayedFarm()
  server.addLoad({ bushels: 500 })

  await syncChanges()

  expect(getDisplayedBu()).toBe(500)
  expect(getDisplayedFarm().layoutElements).toBe(previousFarm.layoutElements)
})

test('changed permissions are pulled without a new revision', async () => {
  server.roleByUserId[USER_ID] = 'viewer'

  await syncAccount()

  expect(getDisplayedFarm().permissions.role).toBe('viewer')
})

test.each([
  ['a timeout', syncAccount],
  ['a restart', restartApp],
])('a farm is not pulled while an outcome is unknown after %s', async (_, triggerSync) => {
  server.interceptor = (request, handleRequest) =>
    request.method === 'get' ? handleRequest() : dropResponse(request, handleRequest)
  await logLoad({ bushels: 1200 })

  await triggerSync()

  expect(getDisplayedFarm().revision).toBe(1)
  expect(getDisplayedBu()).toBe(1200)
})

test('an accepted load counts until a snapshot includes it', async () => {
  server.interceptor = (request, handleRequest) =>
    request.method === 'get' ? dropRequest(request) : handleRequest()

  await logLoad({ bushels: 1200 })

  expect(getQueueStatuses()).toEqual(['accepted'])
  expect(getDisplayedBu()).toBe(1200)
})

test('a load logged during a pull is sent after the pull', async () => {
  const releaseResponses = deferResponses()
  void syncChanges()
  await flushSync()

  await logLoad({ bushels: 1200 })
  const requestsDuringPull = getRequests('/truckloads')
  await releaseResponses()

  expect(requestsDuringPull).toEqual([])
  expect(getRequests('/truckloads')).toHaveLength(1)
})

test("404 on a poll erases the farm's cache", async () => {
  delete server.roleByUserId[USER_ID]

  await syncChanges()

  expect(getDisplayedFarm()).toBeUndefined()
  expect(await AsyncStorage.getItem(getFarmKey(USER_ID, FARM_ID))).toBeNull()
})

test('a farm whose snapshot fails does not block the next farm', async () => {
  const replyByUrl = {
    '/farms': createReply([
      { id: 'farm-0', revision: 1 },
      { id: FARM_ID, revision: 2 },
    ]),
    '/farms/farm-0/snapshot': createErrorReply(500, 'internalError'),
  }
  server.interceptor = (request, handleRequest) => replyByUrl[request.url] ?? handleRequest()
  server.addLoad({ bushels: 500 })

  await syncAccount()

  expect(getDisplayedBu()).toBe(500)
  expect(useSyncStore.getState().error).toMatchObject({ status: 500 })
})

test('a slow response does not undo a rename of the user', async () => {
  const releaseResponses = deferResponses()
  void syncAccount()
  await flushSync()

  await updateUser({ ...FIRST_USER, displayName: 'Samuel' })
  await releaseResponses()

  expect(requireUser().displayName).toBe('Samuel')
})
