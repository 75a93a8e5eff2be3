import { create } from 'zustand'
import { shallow } from 'zustand/shallow'

import type { User } from '@/domain/types'

import { USER_KEY, writeJson } from './storage'

type SessionState = {
  /** Null while signed out. */
  user: User | null
  /** The server ended the last session, so the sign-in screen explains it. */
  hasExpired: boolean
}

export const useSessionStore = create<SessionState>(() => ({ user: null, hasExpired: false }))

export function requireUser(): User {
  const { user } = useSessionStore.getState()
  if (!user) throw new Error('requireUser was called while user is null')
  return user
}

/** Ignores a response that arrives after its user signed out. */
export async function updateUser(user: User): Promise<void> {
  const currentUser = useSessionStore.getState().user
  if (currentUser?.id !== user.id || shallow(currentUser, user)) return
  useSessionStore.setState({ user })
  await writeJson(USER_KEY, user)
}
