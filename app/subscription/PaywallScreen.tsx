import { useIsFocused } from '@react-navigation/native'
import { useEffect, type ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { Paywall } from '@/components/subscription/Paywall'
import { useIsSubscribed } from '@/hooks/useIsSubscribed'

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const isSubscribed = useIsSubscribed()
  const isFocused = useIsFocused()

  // An effect, because a pending payment can complete with no tap on this screen.
  useEffect(() => {
    if (isSubscribed && isFocused) navigation.goBack()
  }, [isSubscribed, isFocused, navigation])

  return <Paywall />
}
