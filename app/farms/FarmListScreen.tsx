import { useFocusEffect } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useCallback, type ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { FarmCards } from '@/components/farms/FarmCards'
import { InvitationCards } from '@/components/members/InvitationCards'
import { SyncBanner } from '@/components/sync/SyncBanner'
import { Button } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { TabHeader } from '@/components/ui/TabHeader'
import { useNow } from '@/hooks/useNow'
import { useScreenSize } from '@/hooks/useScreenSize'
import { useUser } from '@/hooks/useUser'
import { refreshAll } from '@/store/sync/runner'
import { useSyncStore } from '@/store/useSyncStore'

function getGreeting(now: Date): string {
  if (now.getHours() < 12) return 'Good morning'
  return now.getHours() < 18 ? 'Good afternoon' : 'Good evening'
}

export function FarmListScreen({ navigation }: ScreenProps<'FarmList'>): ReactNode {
  const user = useUser()
  const now = useNow()
  const { isNarrow } = useScreenSize()

  useFocusEffect(
    useCallback(() => {
      useSyncStore.setState({ openFarmId: null })
      void refreshAll()
    }, []),
  )

  return (
    <Screen>
      <TabHeader
        caption={`${getGreeting(now)}, ${user.displayName}`}
        title="Your farms"
        action={
          <Button
            label="New farm"
            icon={isNarrow ? undefined : Plus}
            isCompact
            onPress={() => navigation.navigate('NewFarm')}
          />
        }
      />
      <ScreenContent onRefresh={refreshAll}>
        <SyncBanner />
        <InvitationCards />
        <FarmCards />
      </ScreenContent>
    </Screen>
  )
}
