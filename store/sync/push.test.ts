import Toast from 'react-native-toast-message'

import { createWriteInterceptor, dropRequest, dropResponse } from '@/testing/fakeServer'
import { createErrorReply, createReply } from '@/testing/mockApi'
import {
  deferResponses,
  getDisplayedBu,
  getDisplayedFarm,
  getQueueItems,
  getQueueStatuses,
  getSavedAmounts,
  logLoad,
  queueOfflineLoads,
  registerSyncHooks,
  restoreConnection,
  server,
  submitAndFlush,
} from '@/testing/sync'

import { syncChanges } from './runner'

registerSyncHooks()

async function repeatSync(cycleCount) {
  for (let index = 0; index < cycleCount; index++) await syncChanges()
}

test('an accepted load leaves the queue once the snapshot includes it', async () => {
  await logLoad({ bushels: 1200 })

  expect(getQueueItems()).toEqual([])
  expect(getDisplayedBu()).toBe(1200)
})

test('a mutation is not sent until the previous one has its response', async () => {
  const releaseResponses = deferResponses()

  await logLoad({ bushels: 100 })
  await logLoad({ bushels: 200 })
  const amountsBeforeResponse = getSavedAmounts()
  await releaseResponses()

  expect(amountsBeforeResponse).toEqual([100])
  expect(getSavedAmounts()).toEqual([100, 200])
})

test.each([
  ['no connection', dropRequest],
  ['a timeout', dropResponse],
  ['408', () => [408]],
  ['429', () => createErrorReply(429, 'rateLimited')],
  ['502', () => [502, 'Bad Gateway']],
  ['503', () => createErrorReply(503, 'databaseUnavailable')],
  ['503 with an unknown reason', () => createErrorReply(503, 'maintenance')],
  ['504', () => [504, 'Gateway Timeout']],
  ["a captive portal's page", () => [200, '<html></html>', { 'content-type': 'text/html' }]],
  ["a captive portal's JSON", () => createReply({ status: 'login' })],
  ["a captive portal's 204", () => [204]],
  ["a captive portal's 401", () => [401, '<html></html>']],
])('a load stays pending through %s and is then saved once', async (_, interceptor) => {
  server.interceptor = interceptor

  await logLoad({ bushels: 1200 })
  await repeatSync(10)
  const statusesDuringFault = getQueueStatuses()
  await restoreConnection()

  expect(statusesDuringFault).toEqual(['pending'])
  expect(getSavedAmounts()).toEqual([1200])
  expect(getQueueItems()).toEqual([])
})

describe.each([
  ["the API's 500", createErrorReply(500, 'internalError')],
  ['a 500 with no error body', [500, 'Internal Server Error']],
])('%s', (_, reply) => {
  beforeEach(async () => {
    await queueOfflineLoads(100, 200)
    server.interceptor = (request, handleRequest) =>
      request.data?.includes('"bushels":100') ? reply : handleRequest()
  })

  test('leaves the mutation pending after four responses', async () => {
    await repeatSync(4)

    expect(getQueueStatuses()).toEqual(['pending', 'pending'])
  })

  test('fails the mutation at the fifth response and unblocks the queue', async () => {
    await repeatSync(5)

    expect(getQueueItems()).toMatchObject([
      { status: 'failed', rejection: { reason: 'internalError' } },
    ])
    expect(getSavedAmounts()).toEqual([200])
  })
})

test('410 on a move drops it with a notice', async () => {
  server.interceptor = createWriteInterceptor(createErrorReply(410, 'deleted'))

  await submitAndFlush({ type: 'updateElement', elementId: 'element-1', body: { x: 50 } })

  expect(getQueueItems()).toEqual([])
  expect(Toast.show.mock.calls).toMatchObject([[{ text1: 'A map change was dropped' }]])
})

test.each([
  [402, 'subscriptionRequired'],
  [403, 'roleForbidden'],
  [404, 'notFound'],
  [409, 'grainMismatch'],
  [410, 'deleted'],
  [413, 'requestTooLarge'],
  [422, 'invalidField'],
])('%i %s fails a load and removes it from the total', async (status, reason) => {
  server.interceptor = createWriteInterceptor(createErrorReply(status, reason))

  await logLoad()

  expect(getQueueItems()).toMatchObject([{ status: 'failed', rejection: { reason } }])
  expect(getDisplayedBu()).toBe(0)
})

test('a queued load that overflows on sync is announced', async () => {
  await queueOfflineLoads(800)
  server.addLoad({ bushels: 9500 })

  await restoreConnection()

  expect(Toast.show.mock.calls).toMatchObject([[{ text1: 'Load not saved: bin would overflow' }]])
})

test('of three queued loads with the second rejected, the other two sync', async () => {
  await queueOfflineLoads(100, 2000, 300)
  server.addLoad({ bushels: 9000 })

  await restoreConnection()

  expect(getSavedAmounts()).toEqual([9000, 100, 300])
  expect(getQueueItems()).toMatchObject([
    { status: 'failed', mutation: { body: { bushels: 2000 } } },
  ])
})

test('in 900.1 and 900.2 then out 1,800.3 empties the bin, before and after the sync', async () => {
  const emptyBin = { currentBu: 0, grainType: null, moisturePct: null }
  await queueOfflineLoads(900.1, 900.2)

  await logLoad({ direction: 'out', bushels: 1800.3 })
  const pendingBins = getDisplayedFarm().bins
  await restoreConnection()

  expect(pendingBins).toMatchObject([emptyBin])
  expect(getSavedAmounts()).toEqual([900.1, 900.2, 1800.3])
  expect(getDisplayedFarm().bins).toMatchObject([emptyBin])
})
