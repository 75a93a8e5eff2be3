import { FARM_ID } from '@/testing/factories'
import { deliverRequest } from '@/testing/fakeServer'
import {
  flushSync,
  getRequests,
  getSavedAmounts,
  queueOfflineLoads,
  registerSyncHooks,
  restoreConnection,
  server,
} from '@/testing/sync'

import { useSyncStore } from '../useSyncStore'
import { calculateRetryDelay } from './backoff'
import { pollOpenFarm } from './runner'

describe('calculateRetryDelay', () => {
  afterEach(() => Math.random.mockRestore())

  test('doubles from 1 second to a maximum of 30', () => {
    jest.spyOn(Math, 'random').mockReturnValue(1)

    const delays = [1, 2, 3, 5, 6, 5000].map(calculateRetryDelay)

    expect(delays).toEqual([1000, 2000, 4000, 16_000, 30_000, 30_000])
  })

  test('subtracts at most half as jitter', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0)

    expect(calculateRetryDelay(3)).toBe(2000)
  })
})

describe('the runner', () => {
  registerSyncHooks()

  test('retries less often as failures accumulate', async () => {
    await queueOfflineLoads(1200)

    // For any jitter, the third retry is due by 7 s and the fourth not before 7.5 s.
    await jest.advanceTimersByTimeAsync(7000)

    expect(getRequests('/truckloads')).toHaveLength(4)
  })

  test('resets the delay after a success', async () => {
    await queueOfflineLoads(100)
    await jest.advanceTimersByTimeAsync(60_000)
    await restoreConnection()
    await queueOfflineLoads(200)
    server.interceptor = deliverRequest

    await jest.advanceTimersByTimeAsync(1000)

    expect(getSavedAmounts()).toEqual([100, 200])
  })

  test('ignores polls while it waits to retry', async () => {
    useSyncStore.setState({ openFarmId: FARM_ID })
    await queueOfflineLoads(1200)

    pollOpenFarm()
    await flushSync()

    expect(getRequests('/truckloads')).toHaveLength(1)
  })
})
