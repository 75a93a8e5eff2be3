import type { ReactNode } from 'react'

import { revokeInvitation, type Invitation } from '@/api/members'
import { Button } from '@/components/ui/Button'
import { ListRow } from '@/components/ui/ListRow'
import { useAction } from '@/hooks/useAction'
import { refreshInvitationLists } from '@/hooks/useInvitationLists'
import { useNow } from '@/hooks/useNow'
import { confirmAction } from '@/store/useDialogStore'
import { capitalizeFirst, joinDetails } from '@/utils/formatText'
import { showErrorToast } from '@/utils/toast'

import { describeExpiry } from './memberText'

export function PendingInvitationRow({ invitation }: { invitation: Invitation }): ReactNode {
  const now = useNow()

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Revoke this invitation?',
      message: `The link sent to ${invitation.email} stops working.`,
      confirmLabel: 'Revoke invitation',
      isDestructive: true,
    })
    if (isConfirmed) await revokeInvitation(invitation.id).finally(refreshInvitationLists)
  }

  const revocation = useAction(confirmRevocation, { onError: showErrorToast })

  return (
    <ListRow
      title={invitation.email}
      subtitle={joinDetails([capitalizeFirst(invitation.role), describeExpiry(invitation, now)])}
      trailing={
        <Button
          label="Revoke"
          accessibleName={`Revoke the invitation to ${invitation.email}`}
          variant="secondaryDanger"
          isCompact
          isBusy={revocation.isRunning}
          onPress={revocation.run}
        />
      }
    />
  )
}
