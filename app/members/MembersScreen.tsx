import CloudOff from 'lucide-react-native/icons/cloud-off'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { EditableMemberRow } from '@/components/members/EditableMemberRow'
import { LeaveFarmButton } from '@/components/members/LeaveFarmButton'
import { MemberCountCard } from '@/components/members/MemberCountCard'
import { MemberRow } from '@/components/members/MemberRow'
import { PendingInvitations } from '@/components/members/PendingInvitations'
import { ReadOnlyBanner } from '@/components/subscription/ReadOnlyBanner'
import { Button } from '@/components/ui/Button'
import { ListCard } from '@/components/ui/ListCard'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useFarm } from '@/hooks/useFarm'
import { useIsOffline } from '@/hooks/useSyncStatus'
import { refreshAll } from '@/store/sync/runner'

export function MembersScreen({ navigation, route }: ScreenProps<'Members'>): ReactNode {
  const { farm, members, permissions } = useFarm()
  const isOffline = useIsOffline()
  const isOwner = permissions.role === 'owner'

  return (
    <Screen>
      <ScreenHeader title="Members" subtitle={farm.name} />
      <ScreenContent onRefresh={refreshAll}>
        {isOffline && (
          <Notice
            tone="neutral"
            icon={CloudOff}
            title={`${isOwner ? 'Changing members' : 'Leaving'} needs a connection`}
            message="This list is from your last sync."
          />
        )}
        <ReadOnlyBanner />
        <MemberCountCard />
        <ListCard>
          {members.map((member) =>
            isOwner && member.role !== 'owner' ? (
              <EditableMemberRow key={member.userId} member={member} />
            ) : (
              <MemberRow key={member.userId} member={member} />
            ),
          )}
        </ListCard>
        {isOwner && !isOffline && <PendingInvitations />}
        {!isOwner && <LeaveFarmButton />}
      </ScreenContent>
      {isOwner && !permissions.isReadOnly && (
        <ScreenFooter>
          <Button
            label="Invite someone"
            icon={UserPlus}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('InviteMember', route.params)}
          />
        </ScreenFooter>
      )}
    </Screen>
  )
}
