import type { ReactNode } from 'react'

import { hasPaidFeatures, isSubscribed } from '@/domain/permissions'
import type { FarmState } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { useNow } from '@/hooks/useNow'
import { useUser } from '@/hooks/useUser'

import { Paywall } from './Paywall'

function describeReason({ role, isReadOnly }: FarmState['permissions']): string | undefined {
  if (role === 'owner') return undefined
  return isReadOnly
    ? "This farm is read-only until its owner subscribes. Your own plan can't log loads on it."
    : "Free for you when the farm's owner subscribes."
}

/** Renders the paywall instead of `children`, so a purchase continues to the same screen. */
export function PaidFeatureGate({ children }: { children: ReactNode }): ReactNode {
  const { permissions } = useFarm()
  const user = useUser()
  const now = useNow()
  // A purchase updates `user` before the next snapshot updates `permissions`.
  if (hasPaidFeatures(permissions, now) || isSubscribed(user, now)) return children

  return <Paywall reason={describeReason(permissions)} />
}
