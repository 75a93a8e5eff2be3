import type { ReactNode } from 'react'

import { TutorialLink } from '@/components/tutorials/TutorialLink'
import { AppText } from '@/components/ui/AppText'
import { Card } from '@/components/ui/Card'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { ListCard } from '@/components/ui/ListCard'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Skeleton } from '@/components/ui/Skeleton'
import { useFarm } from '@/hooks/useFarm'
import { useFarmInvitations } from '@/hooks/useInvitationLists'

import { PendingInvitationRow } from './PendingInvitationRow'

export function PendingInvitations(): ReactNode {
  const { farm, members } = useFarm()
  const { data, error, isPending, refetch } = useFarmInvitations(farm.id)
  // `members` is polled more often than `data`, so it shows an acceptance first.
  const invitations = data?.filter(({ email }) => !members.some((member) => member.email === email))

  return (
    <>
      <SectionHeader title="Pending invitations" />
      {isPending && <Skeleton cardCount={1} />}
      <ErrorNotice error={error} onRetry={refetch} />
      {invitations?.length === 0 && (
        <Card>
          <AppText variant="paragraph" align="center">
            No one is waiting to join. Everyone you invite sees the same bins.
          </AppText>
          <TutorialLink tutorialId="sharing" />
        </Card>
      )}
      {invitations && invitations.length > 0 && (
        <ListCard>
          {invitations.map((invitation) => (
            <PendingInvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </ListCard>
      )}
    </>
  )
}
