import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { hasReason, type RejectionReason } from '@/domain/rejection'
import { useFarmNavigation } from '@/hooks/useFarmNavigation'
import { useSignOut } from '@/hooks/useSignOut'
import { useUser } from '@/hooks/useUser'
import { useInvitationLinkStore } from '@/store/useInvitationLinkStore'
import { describeError } from '@/utils/describeError'

const PERMANENT_REASONS: RejectionReason[] = [
  'invitationExpired',
  'invitationRevoked',
  'invitationAnswered',
  'notFound',
]

type Props = { invitationId: string; error: unknown; onRetry: () => void }

export function InvitationError({ invitationId, error, onRetry }: Props): ReactNode {
  const { email } = useUser()
  const { openFarmList } = useFarmNavigation()
  // Storing the link again opens this invitation for the next account.
  const signOut = useSignOut(() => useInvitationLinkStore.setState({ invitationId }))
  const { title, message } = describeError(error)

  if (hasReason(error, 'invitationWrongAccount')) {
    return (
      <EmptyState title={title} message={`You're signed in as ${email}. ${message}`}>
        <Button label="Sign out and switch" isBusy={signOut.isRunning} onPress={signOut.run} />
      </EmptyState>
    )
  }

  if (PERMANENT_REASONS.some((reason) => hasReason(error, reason))) {
    return (
      <EmptyState title={title} message={message}>
        <Button label="Back to your farms" onPress={openFarmList} />
      </EmptyState>
    )
  }

  return <ErrorNotice error={error} onRetry={onRetry} />
}
