import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

import { FARM_ID } from '@/testing/factories'
import { deliverRequest } from '@/testing/fakeServer'
import {
  flushSync,
  getDisplayedBu,
  getSavedAmounts,
  queueOfflineLoads,
  registerSyncHooks,
  restartApp,
  server,
} from '@/testing/sync'

import { useSyncStore } from '../useSyncStore'
import { refreshAll } from './runner'
import { subscribeSyncTriggers } from './triggers'

let unsubscribeTriggers

registerSyncHooks()

beforeEach(() => {
  useSyncStore.setState({ openFarmId: FARM_ID })
  unsubscribeTriggers = subscribeSyncTriggers()
})

afterEach(() => unsubscribeTriggers())

async function emitNetInfo(overrides = {}) {
  const [listener] = NetInfo.addEventListener.mock.lastCall
  listener({ type: 'cellular', isConnected: true, isInternetReachable: true, ...overrides })
  await flushSync()
}

async function emitAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall
  AppState.currentState = appState
  listener(appState)
  await flushSync()
}

test.each([
  ['a launch', restartApp],
  ['a return to the foreground', () => emitAppState('active')],
  ['a pull to refresh', refreshAll],
])('%s sends the queue', async (_, triggerSync) => {
  await queueOfflineLoads(1200)
  server.interceptor = deliverRequest

  await triggerSync()

  expect(getSavedAmounts()).toEqual([1200])
})

test.each([
  ['a reconnection sends the queue', { isConnected: false }, [1200]],
  ['restored reachability sends the queue', { isInternetReachable: false }, [1200]],
  ['a change of signal strength sends nothing', { details: { strength: 20 } }, []],
])('%s', async (_, previousNetInfo, expectedAmounts) => {
  await emitNetInfo(previousNetInfo)
  await queueOfflineLoads(1200)
  server.interceptor = deliverRequest

  await emitNetInfo()

  expect(getSavedAmounts()).toEqual(expectedAmounts)
})

test("the open farm shows another device's load within 5 seconds", async () => {
  await emitAppState('active')
  server.addLoad({ bushels: 500 })

  await jest.advanceTimersByTimeAsync(5000)

  expect(getDisplayedBu()).toBe(500)
})

test('nothing is polled in the background', async () => {
  await emitAppState('background')
  server.addLoad({ bushels: 500 })

  await jest.advanceTimersByTimeAsync(60_000)

  expect(getDisplayedBu()).toBe(0)
})
