import type { ReactNode } from 'react'

import { answerInvitation, type Invitation } from '@/api/members'
import { Button } from '@/components/ui/Button'
import { Columns } from '@/components/ui/Columns'
import { useAction } from '@/hooks/useAction'
import { refreshInvitationLists } from '@/hooks/useInvitationLists'
import { refreshAll, syncAccount } from '@/store/sync/runner'
import { confirmAction } from '@/store/useDialogStore'
import { showErrorToast, showToast } from '@/utils/toast'

function handleAnswerError(error: unknown): void {
  showErrorToast(error)
  // The invitation may have expired or been revoked since it was fetched.
  void refreshAll()
}

type Props = { invitation: Invitation; onAccepted?: () => void; onDeclined?: () => void }

export function InvitationButtons({ invitation, onAccepted, onDeclined }: Props): ReactNode {
  const { id, farmName } = invitation

  async function acceptInvitation(): Promise<void> {
    await answerInvitation(id, 'accept')
    await syncAccount()
    await refreshInvitationLists()
    showToast('success', `You joined ${farmName}`)
    onAccepted?.()
  }

  async function declineInvitation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Decline this invitation?',
      message: `You'd need a new one to join ${farmName}.`,
      confirmLabel: 'Decline invitation',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await answerInvitation(id, 'decline')
    await refreshInvitationLists()
    onDeclined?.()
  }

  const accept = useAction(acceptInvitation, { onError: handleAnswerError })
  const decline = useAction(declineInvitation, { onError: handleAnswerError })

  return (
    <Columns>
      <Button
        label="Decline"
        variant="secondary"
        isCompact
        isBusy={decline.isRunning}
        isDisabled={accept.isRunning}
        onPress={decline.run}
      />
      <Button
        label="Accept"
        isCompact
        isBusy={accept.isRunning}
        isDisabled={decline.isRunning}
        onPress={accept.run}
      />
    </Columns>
  )
}
