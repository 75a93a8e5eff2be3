import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { HeroCard } from '@/components/ui/HeroCard'
import { Colors } from '@/constants/colors'
import { useIsSubscribed } from '@/hooks/useIsSubscribed'
import { useUser } from '@/hooks/useUser'
import { formatDate } from '@/utils/formatDate'

// The API does not report whether the subscription renews, so no text promises a renewal.
function describeStatus(isSubscribed: boolean, expiresAt: string | null): string {
  if (!expiresAt) return 'One farm. Pro adds truckloads, the calculator and more farms.'
  return `${isSubscribed ? 'Active until' : 'Binstead Pro ended on'} ${formatDate(expiresAt)}`
}

export function SubscriptionCard(): ReactNode {
  const navigation = useNavigation()
  const { subscriptionExpiresAt } = useUser()
  const isSubscribed = useIsSubscribed()

  return (
    <HeroCard>
      <View accessible>
        <AppText variant="overline" color={Colors.heroCaption}>
          Your plan
        </AppText>
        <AppText variant="largeFigure" color={Colors.textOnDark}>
          {isSubscribed ? 'Binstead Pro' : 'Free'}
        </AppText>
        <AppText variant="heroCaption">
          {describeStatus(isSubscribed, subscriptionExpiresAt)}
        </AppText>
      </View>
      {!isSubscribed && (
        <Button
          label="Subscribe"
          variant="lime"
          isCompact
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </HeroCard>
  )
}
