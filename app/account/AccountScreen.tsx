import { useFocusEffect, useNavigation } from '@react-navigation/native'
import Constants from 'expo-constants'
import Pencil from 'lucide-react-native/icons/pencil'
import { useCallback, type ReactNode } from 'react'

import { BillingSection } from '@/components/account/BillingSection'
import { PrivacySection } from '@/components/account/PrivacySection'
import { SessionSection } from '@/components/account/SessionSection'
import { SubscriptionCard } from '@/components/account/SubscriptionCard'
import { Avatar } from '@/components/members/Avatar'
import { AppText } from '@/components/ui/AppText'
import { IconButton } from '@/components/ui/IconButton'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { TabHeader } from '@/components/ui/TabHeader'
import { useScreenSize } from '@/hooks/useScreenSize'
import { useUser } from '@/hooks/useUser'
import { syncAccount } from '@/store/sync/runner'

export function AccountScreen(): ReactNode {
  const navigation = useNavigation()
  const { displayName, email, subscriptionActive } = useUser()
  const { isNarrow } = useScreenSize()
  const name = displayName ?? email

  useFocusEffect(useCallback(() => void syncAccount(), []))

  return (
    <Screen>
      <TabHeader caption="Profile and subscription" title="Account" />
      <ScreenContent onRefresh={syncAccount}>
        <ListCard>
          <ListRow
            title={name}
            subtitle={email}
            leading={!isNarrow && <Avatar name={name} isCurrentUser />}
            trailing={
              <IconButton
                label="Edit name"
                icon={Pencil}
                onPress={() => navigation.navigate('EditName')}
              />
            }
          />
        </ListCard>
        <SubscriptionCard />
        {/* The key discards the last restore's message when the status changes. */}
        <BillingSection key={String(subscriptionActive)} />
        <SessionSection />
        <PrivacySection />
        <AppText variant="caption" align="center">
          Binstead {Constants.expoConfig?.version}
        </AppText>
      </ScreenContent>
    </Screen>
  )
}
