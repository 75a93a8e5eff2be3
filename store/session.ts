import { deleteUser, revokeToken, verifySignInCode } from '@/api/account'
import { setCredentials } from '@/api/client'
import type { User } from '@/domain/types'
import type { TokenStorage } from '@/services/TokenStorage'
import { reportUnexpectedError } from '@/utils/reportError'

import { queryClient } from './queryClient'
import { getUserKey, readJson, removeKeysWithPrefix, USER_KEY, writeJson } from './storage'
import { startSync, stopSync } from './sync/runner'
import { closeDialog } from './useDialogStore'
import { eraseSnapshots, loadSnapshots } from './useFarmStore'
import { loadPreferences } from './usePreferencesStore'
import { loadQueue, unloadQueue } from './useQueueStore'
import { requireUser, useSessionStore } from './useSessionStore'

async function startSession(user: User, token: string, tokenStorage: TokenStorage): Promise<void> {
  await Promise.all([loadSnapshots(user.id), loadQueue(user.id), loadPreferences(user.id)])
  setCredentials({ token, onExpired: () => void endSession(tokenStorage, { hasExpired: true }) })
  useSessionStore.setState({ user, hasExpired: false })
  startSync()
}

/** Erases the cache. The queue stays in storage under its user's key, for their next sign-in. */
async function endSession(tokenStorage: TokenStorage, { hasExpired = false } = {}): Promise<void> {
  const { user } = useSessionStore.getState()
  if (!user) return
  setCredentials(null)
  await stopSync()
  closeDialog()
  useSessionStore.setState({ user: null, hasExpired })
  queryClient.clear()
  await Promise.all([
    tokenStorage.deleteToken(),
    removeKeysWithPrefix(USER_KEY),
    eraseSnapshots(user.id),
    unloadQueue(),
  ])
}

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const [token, user] = await Promise.all([tokenStorage.getToken(), readJson<User>(USER_KEY)])
  if (token && user) await startSession(user, token, tokenStorage)
}

export async function signIn(
  email: string,
  code: string,
  tokenStorage: TokenStorage,
): Promise<void> {
  const { token, user } = await verifySignInCode(email, code)
  // In this order, an interruption never pairs one user's token with another user's queue.
  await tokenStorage.deleteToken()
  await writeJson(USER_KEY, user)
  await tokenStorage.setToken(token)
  await startSession(user, token, tokenStorage)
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
  await removeKeysWithPrefix(getUserKey(userId, 'queue'), getUserKey(userId, 'preferences'))
}
