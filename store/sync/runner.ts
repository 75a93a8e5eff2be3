import { reportUnexpectedError } from '@/utils/reportError'

import { queryClient } from '../queryClient'
import { useSyncStore } from '../useSyncStore'
import { calculateRetryDelay } from './backoff'
import { pullAccount, pullFarms } from './pull'
import { pushMutations } from './push'

type Runner = {
  abortController: AbortController
  /** Settles when the last requested cycle has ended. */
  lastCycle: Promise<void>
  hasQueuedCycle: boolean
  needsAccountPull: boolean
  failureCount: number
  retryTimer?: ReturnType<typeof setTimeout>
}

let activeRunner: Runner | null = null

async function pushThenPull(includesAccount: boolean, signal: AbortSignal): Promise<void> {
  // A push with an unknown outcome throws, so no snapshot can include a mutation still pending.
  const farmIds = await pushMutations(signal)
  const { openFarmId } = useSyncStore.getState()
  if (openFarmId) farmIds.add(openFarmId)
  await pullFarms(includesAccount ? new Set(await pullAccount(signal)) : farmIds, signal)
}

async function runCycle(runner: Runner): Promise<void> {
  const { signal } = runner.abortController
  if (signal.aborted) return
  const isRecovering = useSyncStore.getState().error !== null
  const includesAccount = runner.needsAccountPull || isRecovering
  runner.hasQueuedCycle = false
  runner.needsAccountPull = false
  clearTimeout(runner.retryTimer)

  try {
    await pushThenPull(includesAccount, signal)
    runner.failureCount = 0
    useSyncStore.setState({ hasAttempted: true, error: null })
    if (isRecovering) void queryClient.invalidateQueries()
  } catch (error) {
    if (signal.aborted) return
    reportUnexpectedError(error)
    runner.failureCount += 1
    runner.retryTimer = setTimeout(syncAccount, calculateRetryDelay(runner.failureCount))
    useSyncStore.setState({ hasAttempted: true, error })
  }
}

/**
 * Pushes the queue, then pulls the open farm and the farms that were pushed to.
 * Cycles never overlap and never reject: the outcome is in `useSyncStore`.
 */
export function syncChanges(): Promise<void> {
  const runner = activeRunner
  if (!runner) return Promise.resolve()
  if (!runner.hasQueuedCycle) {
    runner.hasQueuedCycle = true
    runner.lastCycle = runner.lastCycle.then(() => runCycle(runner))
  }
  return runner.lastCycle
}

/** Like `syncChanges`, but pulls the user, the list of farms and every farm that changed. */
export function syncAccount(): Promise<void> {
  if (activeRunner) activeRunner.needsAccountPull = true
  return syncChanges()
}

/** Also reloads the reads that need a connection, as for a pull to refresh. */
export async function refreshAll(): Promise<void> {
  await Promise.all([syncAccount(), queryClient.invalidateQueries()])
}

/** After a failure the retry timer takes over, so polls do not defeat the backoff. */
export function pollOpenFarm(): void {
  if (activeRunner?.failureCount === 0 && useSyncStore.getState().openFarmId) void syncChanges()
}

export function startSync(): void {
  activeRunner = {
    abortController: new AbortController(),
    lastCycle: Promise.resolve(),
    hasQueuedCycle: false,
    needsAccountPull: false,
    failureCount: 0,
  }
  void syncAccount()
}

export async function stopSync(): Promise<void> {
  const runner = activeRunner
  activeRunner = null
  clearTimeout(runner?.retryTimer)
  runner?.abortController.abort()
  await runner?.lastCycle
  useSyncStore.setState(useSyncStore.getInitialState())
}
