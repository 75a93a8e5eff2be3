import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { fetchInvitation } from '@/api/members'
import type { ScreenProps } from '@/app/navigation/routes'
import { InvitationDetails } from '@/components/members/InvitationDetails'
import { InvitationError } from '@/components/members/InvitationError'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { Skeleton } from '@/components/ui/Skeleton'

export function InvitationScreen({ route }: ScreenProps<'Invitation'>): ReactNode {
  const { invitationId } = route.params
  const query = useQuery({
    queryKey: ['invitation', invitationId],
    queryFn: () => fetchInvitation(invitationId),
    // A link that is opened again must not show the invitation's previous status.
    gcTime: 0,
  })

  return (
    <Screen>
      <ScreenHeader title="Invitation" />
      <ScreenContent>
        {query.isPending && <Skeleton cardCount={1} />}
        {query.isSuccess && <InvitationDetails invitation={query.data} />}
        {query.isError && (
          <InvitationError
            invitationId={invitationId}
            error={query.error}
            onRetry={query.refetch}
          />
        )}
      </ScreenContent>
    </Screen>
  )
}
