import { useState, type ReactNode } from 'react'

import { useCachedFarms } from '@/hooks/useCachedFarms'
import { useIsSubscribed } from '@/hooks/useIsSubscribed'

import { Paywall } from './Paywall'

export function FarmLimitGate({ children }: { children: ReactNode }): ReactNode {
  const isSubscribed = useIsSubscribed()
  const states = useCachedFarms()
  // Read on mount only: the farm that `children` creates must not close the gate.
  const [ownsFarm] = useState(() => states.some(({ permissions }) => permissions.role === 'owner'))

  return ownsFarm && !isSubscribed ? <Paywall reason="The free plan has one farm." /> : children
}
