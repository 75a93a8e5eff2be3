import AsyncStorage from '@react-native-async-storage/async-storage'
import Toast from 'react-native-toast-message'

import { getFarmState, submitChanges } from '@/store/changes'
import { restoreSession, signIn } from '@/store/session'
import { syncChanges } from '@/store/sync/runner'
import { useFarmStore } from '@/store/useFarmStore'
import { useQueueStore } from '@/store/useQueueStore'

import { createTokenStorage } from './createServices'
import { createLoadChange, FARM_ID } from './factories'
import { deliverRequest, dropRequest, FakeServer, FIRST_USER } from './fakeServer'
import { mockApi } from './mockApi'
import { terminateApp } from './session'

// Drives the real stores, runner and API client against FakeServer, with no screens.

export let server
export let tokenStorage

/** Starts each test of the file signed in as FIRST_USER, with the farm cached. */
export function registerSyncHooks() {
  beforeEach(startSyncedApp)
  afterEach(async () => {
    await terminateApp()
    interceptStorageWrites(() => undefined)
  })
}

export async function startSyncedApp() {
  jest.useFakeTimers()
  jest.spyOn(Toast, 'show')
  server = new FakeServer()
  tokenStorage = createTokenStorage()
  await signInAs(FIRST_USER)
}

/** Runs the sync cycles that have been requested, but no retry timer. */
export function flushSync() {
  return jest.advanceTimersByTimeAsync(0)
}

export async function signInAs(user) {
  await signIn(user.email, '123456', tokenStorage)
  await flushSync()
}

export async function restartApp() {
  await terminateApp()
  await restoreSession(tokenStorage)
  await flushSync()
}

export async function submitAndFlush(change, failedMutationId) {
  await submitChanges(FARM_ID, [change], failedMutationId)
  await flushSync()
}

export function logLoad(body = {}) {
  return submitAndFlush(createLoadChange(body))
}

export async function queueOfflineLoads(...amounts) {
  server.interceptor = dropRequest
  for (const bushels of amounts) await logLoad({ bushels })
}

export async function restoreConnection() {
  server.interceptor = deliverRequest
  await syncChanges()
}

/** Handles each request at once, and delays its response until the returned function is called. */
export function deferResponses() {
  let releaseResponses
  const release = new Promise((resolve) => (releaseResponses = resolve))
  server.interceptor = (request, handleRequest) => {
    const reply = handleRequest()
    return release.then(() => reply)
  }
  return async () => {
    releaseResponses()
    await flushSync()
  }
}

/** Calls `onWrite` with the key before each write or removal, which fails if it throws. */
export function interceptStorageWrites(onWrite) {
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    await onWrite(key)
    await AsyncStorage.multiSet([[key, value]])
  })
  AsyncStorage.removeItem.mockImplementation(async (key) => {
    await onWrite(key)
    await AsyncStorage.multiRemove([key])
  })
}

export function getDisplayedFarm() {
  const snapshot = useFarmStore.getState().snapshots[FARM_ID]
  return snapshot && getFarmState(snapshot, getQueueItems())
}

export function getDisplayedBu() {
  return getDisplayedFarm()?.bins[0].currentBu
}

export function getQueueItems() {
  return useQueueStore.getState().items
}

export function getQueueStatuses() {
  return getQueueItems().map((item) => item.status)
}

export function getSavedAmounts() {
  return server.loads.map((load) => load.bushels)
}

export function getRequests(urlSuffix) {
  return mockApi.history.filter((request) => request.url.endsWith(urlSuffix))
}
