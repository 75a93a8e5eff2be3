import AsyncStorage from '@react-native-async-storage/async-storage'
import fc from 'fast-check'

import { createLoadChange, FARM_ID } from '@/testing/factories'
import { deliverRequest, dropRequest, dropResponse, sumLoads } from '@/testing/fakeServer'
import { mockApi } from '@/testing/mockApi'
import { terminateApp } from '@/testing/session'
import {
  flushSync,
  getDisplayedBu,
  getQueueItems,
  interceptStorageWrites,
  registerSyncHooks,
  server,
  startSyncedApp,
  tokenStorage,
} from '@/testing/sync'
import { StorageError } from '@/utils/errors'

import { submitChanges } from '../changes'
import { restoreSession } from '../session'
import { useFarmStore } from '../useFarmStore'
import { useQueueStore } from '../useQueueStore'
import { useSessionStore } from '../useSessionStore'
import { useSyncStore } from '../useSyncStore'
import { syncAccount, syncChanges } from './runner'

const MAX_RETRY_DELAY_MS = 30_000
const INTERCEPTORS = { none: deliverRequest, dropRequest, dropResponse }

/** One fault per request or storage write, in order. */
function generateFaults(...faults) {
  const fault = fc.oneof({ arbitrary: fc.constant('none'), weight: 3 }, fc.constantFrom(...faults))
  return fc.array(fault, { maxLength: 60, size: 'max' })
}

const scenarios = fc.record({
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(
        'logLoad',
        'logLoad',
        'pollFarm',
        'pullAccount',
        'fireRetryTimer',
        'restartApp',
      ),
      bushels: fc.integer({ min: 1, max: 3000 }).map((tenths) => tenths / 10),
      // The next step starts after this many microtasks, so it can overlap a cycle.
      microtaskCount: fc.nat(150),
    }),
    { maxLength: 25, size: 'max' },
  ),
  networkFaults: generateFaults('dropRequest', 'dropResponse'),
  storageFaults: generateFaults('writeError', 'crash'),
})

class Simulation {
  /** The loads that the app reported as saved. */
  savedLoads = []
  /** The load that `submitChanges` is storing, which is displayed just before the call returns. */
  submittedLoads = []
  wrongTotals = []
  /** From a crash until the restart, nothing reaches storage or the server. */
  hasCrashed = false

  injectFaults(networkFaults, storageFaults) {
    server.interceptor = (request, handleRequest) => {
      const fault = this.hasCrashed ? 'dropRequest' : (networkFaults.shift() ?? 'none')
      return INTERCEPTORS[fault](request, handleRequest)
    }
    interceptStorageWrites(() => {
      const fault = this.hasCrashed ? 'crash' : (storageFaults.shift() ?? 'none')
      this.hasCrashed = fault === 'crash'
      if (fault !== 'none') throw new Error(fault)
    })
  }

  checkDisplayedTotal() {
    if (!useSessionStore.getState().user) return
    const displayedBu = getDisplayedBu()
    const expectedTotals = [this.savedLoads, [...this.savedLoads, ...this.submittedLoads]].map(
      sumLoads,
    )
    if (!expectedTotals.includes(displayedBu))
      this.wrongTotals.push({ displayedBu, expectedTotals })
  }

  async logLoad(bushels) {
    const change = createLoadChange({ bushels })
    this.submittedLoads = [change.body]
    await submitChanges(FARM_ID, [change]).then(
      () => this.savedLoads.push(change.body),
      (error) => expect(error).toBeInstanceOf(StorageError),
    )
    this.submittedLoads = []
  }

  pollFarm() {
    useSyncStore.setState({ openFarmId: FARM_ID })
    void syncChanges()
  }

  pullAccount() {
    void syncAccount()
  }

  fireRetryTimer() {
    jest.advanceTimersByTime(MAX_RETRY_DELAY_MS)
  }

  async restartApp() {
    this.hasCrashed = true
    await terminateApp()
    this.hasCrashed = false
    await restoreSession(tokenStorage)
  }

  async runSteps(steps) {
    for (const { action, bushels, microtaskCount } of steps) {
      await this[action](bushels)
      for (let index = 0; index < microtaskCount; index++) await Promise.resolve()
      if (this.hasCrashed) await this.restartApp()
      this.checkDisplayedTotal()
    }
  }
}

async function runScenario({ steps, networkFaults, storageFaults }) {
  const simulation = new Simulation()
  // As on a busy farm, no entry id in the snapshot reveals that a load is already counted.
  server.recentEntryCount = 0
  const unsubscribers = [useFarmStore, useQueueStore, useSessionStore].map((store) =>
    store.subscribe(() => simulation.checkDisplayedTotal()),
  )
  simulation.injectFaults([...networkFaults], [...storageFaults])
  await simulation.runSteps(steps)
  simulation.injectFaults([], [])
  await flushSync()
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS)
  for (const unsubscribe of unsubscribers) unsubscribe()
  return simulation
}

async function reinstallApp() {
  await terminateApp()
  await AsyncStorage.clear()
  mockApi.reset()
  await startSyncedApp()
}

registerSyncHooks()

test('every load is saved once and counted once through lost messages and crashes', async () => {
  const property = fc.asyncProperty(scenarios, async (scenario) => {
    const { savedLoads, wrongTotals } = await runScenario(scenario)

    expect(server.loads.map((load) => load.id)).toEqual(savedLoads.map((load) => load.id))
    expect(wrongTotals).toEqual([])
    expect(getQueueItems()).toEqual([])
  })

  await fc.assert(property.afterEach(reinstallApp), { seed: 1, numRuns: 200 })
})
