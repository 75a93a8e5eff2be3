import AsyncStorage from '@react-native-async-storage/async-storage'

import { createLoadChange, FARM_ID, USER_ID } from '@/testing/factories'
import { deliverRequest, dropResponse, FIRST_USER, SECOND_USER } from '@/testing/fakeServer'
import { terminateApp } from '@/testing/session'
import {
  deferResponses,
  flushSync,
  getDisplayedBu,
  getQueueItems,
  getRequests,
  getSavedAmounts,
  logLoad,
  queueOfflineLoads,
  registerSyncHooks,
  restartApp,
  restoreConnection,
  server,
  signInAs,
  tokenStorage,
} from '@/testing/sync'

import { submitChanges } from './changes'
import { deleteAccount, restoreSession, signOut } from './session'
import { getUserKey } from './storage'
import { updatePreferences, usePreferencesStore } from './usePreferencesStore'
import { useSessionStore } from './useSessionStore'

registerSyncHooks()

async function switchUser(user) {
  await signOut(tokenStorage)
  server.interceptor = deliverRequest
  await signInAs(user)
}

function delayNextTokenDeletion(delayMs) {
  const { deleteToken } = tokenStorage
  jest.spyOn(tokenStorage, 'deleteToken').mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, delayMs))
    await deleteToken()
  })
}

describe('sign-out', () => {
  test('erases the token and the cache, and keeps the queue', async () => {
    await queueOfflineLoads(1200)

    await signOut(tokenStorage)

    expect(await tokenStorage.getToken()).toBeNull()
    expect(await AsyncStorage.getAllKeys()).toEqual([getUserKey(USER_ID, 'queue')])
  })

  test('keeps a load that is being stored', async () => {
    await queueOfflineLoads(100)

    await Promise.all([
      submitChanges(FARM_ID, [createLoadChange({ bushels: 200 })]),
      switchUser(FIRST_USER),
    ])

    expect(getSavedAmounts()).toEqual([100, 200])
  })

  test('aborts a request in flight without doubling its load', async () => {
    const releaseResponses = deferResponses()
    await logLoad({ bushels: 1200 })

    const userSwitch = switchUser(FIRST_USER)
    await flushSync()
    await Promise.all([releaseResponses(), userSwitch])

    expect(getRequests('/truckloads').map(({ signal }) => signal.aborted)).toEqual([true, false])
    expect(getDisplayedBu()).toBe(1200)
    expect(getQueueItems()).toEqual([])
  })

  test('is completed by the next launch when it was interrupted', async () => {
    await tokenStorage.deleteToken()

    await restartApp()

    expect(await AsyncStorage.getAllKeys()).toEqual([])
  })

  test('does not erase the token of a sign-in that overlaps it', async () => {
    delayNextTokenDeletion(100)

    await Promise.all([
      signOut(tokenStorage),
      signInAs(SECOND_USER),
      jest.advanceTimersByTimeAsync(100),
    ])
    await restartApp()

    expect(useSessionStore.getState().user).toEqual(SECOND_USER)
  })
})

describe('an expired token', () => {
  beforeEach(async () => {
    await queueOfflineLoads(100, 200)
    server.userByToken.clear()
    await restoreConnection()
    await flushSync()
  })

  test('ends the session as expired', () => {
    expect(useSessionStore.getState()).toEqual({ user: null, hasExpired: true })
  })

  test('pauses the queue', async () => {
    const requestCount = getRequests('/truckloads').length

    await jest.advanceTimersByTimeAsync(60_000)

    expect(getRequests('/truckloads')).toHaveLength(requestCount)
  })

  test('keeps the queue for the next sign-in', async () => {
    await signInAs(FIRST_USER)

    expect(getSavedAmounts()).toEqual([100, 200])
  })
})

describe('a removed role', () => {
  test.each([
    ['viewer', 'roleForbidden'],
    [null, 'notFound'],
  ])('keeps a queued load as failed when the role becomes %s', async (role, reason) => {
    await queueOfflineLoads(1200)
    server.roleByUserId[USER_ID] = role

    await restoreConnection()
    await restartApp()

    expect(getQueueItems()).toMatchObject([
      { rejection: { reason }, mutation: { body: { bushels: 1200 } } },
    ])
    expect(getSavedAmounts()).toEqual([])
  })

  test('does not fail a load that the server saved before the removal', async () => {
    server.interceptor = dropResponse
    await logLoad({ bushels: 1200 })
    server.roleByUserId[USER_ID] = null

    await restoreConnection()

    expect(getSavedAmounts()).toEqual([1200])
    expect(getQueueItems()).toEqual([])
  })
})

describe('a second user on the same phone', () => {
  beforeEach(async () => {
    updatePreferences({ weightUnit: 'kg' })
    await queueOfflineLoads(1200)
    await switchUser(SECOND_USER)
  })

  test("neither sees nor sends the first user's load", () => {
    expect(getQueueItems()).toEqual([])
    expect(getDisplayedBu()).toBe(0)
    expect(getSavedAmounts()).toEqual([])
  })

  test('starts with the default preferences', () => {
    expect(usePreferencesStore.getState().weightUnit).toBe('lb')
  })

  test("leaves the first user's load for their return", async () => {
    await logLoad({ bushels: 300 })

    await switchUser(FIRST_USER)

    expect(server.loads).toMatchObject([
      { bushels: 300, loggedBy: SECOND_USER.id },
      { bushels: 1200, loggedBy: FIRST_USER.id },
    ])
  })
})

test('two overlapping restores start one runner', async () => {
  await terminateApp()
  const requestCount = getRequests('/me').length

  await Promise.all([restoreSession(tokenStorage), restoreSession(tokenStorage)])
  await flushSync()

  expect(getRequests('/me')).toHaveLength(requestCount + 1)
})

test('deleting the account erases everything stored for the user', async () => {
  updatePreferences({ weightUnit: 'kg' })
  await logLoad()

  await deleteAccount(tokenStorage)

  expect(await AsyncStorage.getAllKeys()).toEqual([])
})
