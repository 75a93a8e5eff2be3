import { useState, type ReactNode } from 'react'

import { useIsSubscribed } from '@/hooks/useIsSubscribed'
import { useOwnedFarms } from '@/hooks/useOwnedFarms'

import { Paywall } from './Paywall'

export function FarmLimitGate({ children }: { children: ReactNode }): ReactNode {
  const isSubscribed = useIsSubscribed()
  // Read on mount only: the farm that `children` creates must not close the gate.
  const [ownsFarm] = useState(useOwnedFarms().length > 0)

  return ownsFarm && !isSubscribed ? <Paywall reason="The free plan has one farm." /> : children
}
