import type { ReactNode } from 'react'

import { hasPaidFeatures, isSubscribed } from '@/domain/permissions'
import { useFarm } from '@/hooks/useFarm'
import { useNow } from '@/hooks/useNow'
import { useUser } from '@/hooks/useUser'

import { Paywall } from './Paywall'

/** Renders the paywall instead of `children`, so a purchase continues to the same screen. */
export function PaidFeatureGate({ children }: { children: ReactNode }): ReactNode {
  const { permissions } = useFarm()
  const user = useUser()
  const now = useNow()
  // A purchase updates `user` before the next snapshot updates `permissions`.
  if (hasPaidFeatures(permissions, now) || isSubscribed(user, now)) return children

  const isOwner = permissions.role === 'owner'
  return <Paywall reason={isOwner ? undefined : "Free for you when the farm's owner subscribes."} />
}
