import AsyncStorage from '@react-native-async-storage/async-storage'

import { getPendingItems } from '@/domain/queue'
import { createTokenStorage } from '@/testing/createServices'
import storage from '@/testing/fixtures/storage-v1.json'
import { createReply, mockApi } from '@/testing/mockApi'
import { terminateApp } from '@/testing/session'
import { flushSync, getDisplayedFarm, getQueueItems } from '@/testing/sync'

import { restoreSession } from './session'
import { pushMutations } from './sync/push'
import { usePreferencesStore } from './usePreferencesStore'
import { requireUser } from './useSessionStore'

// The fixture stands for phones in use, so it never changes: a new format needs a migration.
const storedQueue = storage['binstead/v1/user-1/queue']

beforeEach(async () => {
  jest.useFakeTimers()
  await AsyncStorage.multiSet(
    Object.entries(storage).map(([key, value]) => [key, JSON.stringify(value)]),
  )
  await restoreSession(createTokenStorage('token'))
  await flushSync()
})

afterEach(terminateApp)

async function sendQueue() {
  mockApi.resetHistory()
  mockApi.onAny().reply(() => createReply({}, { 'farm-revision': '9' }))
  await pushMutations(new AbortController().signal)
  return [...mockApi.history]
}

test('the user is signed in', () => {
  expect(requireUser()).toMatchObject(storage['binstead/v1/user'])
})

test('the preferences are kept', () => {
  expect(usePreferencesStore.getState()).toMatchObject({ lastFarmId: 'farm-1', weightUnit: 'kg' })
})

test('the accepted, failed and pending items are kept', () => {
  expect(getQueueItems()).toMatchObject(storedQueue)
})

test('the farm is displayed with its queued changes', () => {
  expect(getDisplayedFarm()).toMatchObject({
    farm: { name: 'South Place' },
    yards: [{ name: 'Main yard' }],
    layoutElements: [{ binId: 'bin-1' }, { binId: 'bin-2', kind: 'hopperBin', x: 45 }],
    grainTypes: [{ name: 'wheat' }, { name: 'corn', dryLimitPct: 15 }],
    members: [{ displayName: 'Sam' }],
    bins: [
      { currentBu: 2150, notes: 'Fan on' },
      { currentBu: 400, capacityBu: 12_497, moisturePct: 13.5 },
    ],
  })
})

test('each pending mutation is sent with its stored key and body', async () => {
  const requests = await sendQueue()

  expect(requests.map(({ headers, data }) => [headers['Idempotency-Key'], data])).toEqual(
    getPendingItems(storedQueue).map(({ mutation }) => [
      mutation.id,
      JSON.stringify(mutation.body),
    ]),
  )
})

test('each mutation type is sent to its endpoint', async () => {
  const requests = await sendQueue()

  expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
    'patch /farms/farm-1',
    'post /farms/farm-1/yards',
    'patch /yards/yard-1',
    'delete /yards/yard-2',
    'put /layout-elements/element-2',
    'patch /layout-elements/element-2',
    'put /layout-elements/element-3',
    'delete /layout-elements/element-3?keepsBin=true',
    'post /yards/yard-1/bins',
    'patch /bins/bin-1',
    'post /farms/farm-1/grain-types',
    'patch /farms/farm-1/grain-types/grain-corn',
    'delete /farms/farm-1/grain-types/grain-rye',
    'post /bins/bin-1/truckloads',
    'post /truckloads/load-2/void',
    'post /truckloads/load-1/correct',
    'post /bins/bin-1/transfers',
    'post /bins/bin-1/adjustments',
    'post /bins/bin-2/adjustments',
  ])
})
