import type { User } from '@/domain/types'
import { useSessionStore } from '@/store/useSessionStore'

/** For the screens that exist only while a user is signed in. */
export function useUser(): User {
  const user = useSessionStore((state) => state.user)
  if (!user) throw new Error('useUser was called while user is null')
  return user
}
