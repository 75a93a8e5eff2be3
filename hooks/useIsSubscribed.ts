import { isSubscribed } from '@/domain/permissions'

import { useNow } from './useNow'
import { useUser } from './useUser'

export function useIsSubscribed(): boolean {
  return isSubscribed(useUser(), useNow())
}
