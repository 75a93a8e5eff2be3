import { deleteUser, revokeToken, verifySignInCode } from '@/api/account'
import { setCredentials } from '@/api/client'
import type { User } from '@/domain/types'
import type { TokenStorage } from '@/services/TokenStorage'
import { reportUnexpectedError } from '@/utils/reportError'

import { createMutex } from './createMutex'
import { queryClient } from './queryClient'
import {
  getUserPrefix,
  readJson,
  removeKeys,
  removeKeysWithPrefix,
  TUTORIALS_KEY,
  USER_KEY,
  writeJson,
} from './storage'
import { startSync, stopSync } from './sync/runner'
import { loadTutorials } from './tutorials'
import { closeDialog } from './useDialogStore'
import { eraseSnapshots, loadSnapshots } from './useFarmStore'
import { loadPreferences } from './usePreferencesStore'
import { loadQueue, unloadQueue } from './useQueueStore'
import { requireUser, useSessionStore } from './useSessionStore'

// A session that starts during the clean-up of the previous one would lose its queue and token.
const runExclusively = createMutex()

async function startSession(user: User, token: string, tokenStorage: TokenStorage): Promise<void> {
  await Promise.all([loadSnapshots(user.id), loadQueue(user.id), loadPreferences(user.id)])
  setCredentials({ token, onExpired: () => void endSession(tokenStorage, { hasExpired: true }) })
  useSessionStore.setState({ user, hasExpired: false })
  startSync()
  void loadTutorials()
}

/** USER_KEY is removed last, so the next launch can finish an interrupted call. */
async function eraseCache(userId: string): Promise<void> {
  await Promise.all([eraseSnapshots(userId), removeKeys([TUTORIALS_KEY])])
  await removeKeys([USER_KEY])
}

/** Erases the cache. The queue stays in storage under its user's key, for their next sign-in. */
function endSession(tokenStorage: TokenStorage, { hasExpired = false } = {}): Promise<void> {
  return runExclusively(async () => {
    const { user } = useSessionStore.getState()
    if (!user) return
    setCredentials(null)
    await stopSync()
    closeDialog()
    useSessionStore.setState({ user: null, hasExpired })
    queryClient.clear()
    await Promise.all([tokenStorage.deleteToken(), eraseCache(user.id), unloadQueue()])
  })
}

export function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  return runExclusively(async () => {
    if (useSessionStore.getState().user) return
    const [token, user] = await Promise.all([tokenStorage.getToken(), readJson<User>(USER_KEY)])
    if (!user) return
    if (token) await startSession(user, token, tokenStorage)
    else await eraseCache(user.id)
  })
}

export async function signIn(
  email: string,
  code: string,
  tokenStorage: TokenStorage,
): Promise<void> {
  const { token, user } = await verifySignInCode(email, code)
  await runExclusively(async () => {
    // In this order, an interruption never pairs one user's token with another user's queue.
    await tokenStorage.deleteToken()
    await writeJson(USER_KEY, user)
    await tokenStorage.setToken(token)
    await startSession(user, token, tokenStorage)
  })
}

export async function signOut(tokenStorage: TokenStorage): Promise<void> {
  // Not awaited, so signing out works with no signal. The token then expires unused.
  revokeToken().catch(reportUnexpectedError)
  await endSession(tokenStorage)
}

export async function deleteAccount(tokenStorage: TokenStorage): Promise<void> {
  const userId = requireUser().id
  await deleteUser()
  await endSession(tokenStorage)
  // A poll that overlapped the deletion gets 401, which is not an expiry.
  useSessionStore.setState({ hasExpired: false })
  await removeKeysWithPrefix(getUserPrefix(userId))
}
