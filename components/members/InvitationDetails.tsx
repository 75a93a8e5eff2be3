import type { ReactNode } from 'react'

import type { Invitation } from '@/api/members'
import { BinGroupDrawing } from '@/components/drawings/BinGroupDrawing'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { useFarmNavigation } from '@/hooks/useFarmNavigation'
import { useNow } from '@/hooks/useNow'

import { InvitationButtons } from './InvitationButtons'
import { describeExpiry, ROLE_DESCRIPTIONS, ROLE_PHRASES } from './memberText'

export function InvitationDetails({ invitation }: { invitation: Invitation }): ReactNode {
  const { farmId, farmName, invitedByName, role, status } = invitation
  const { openFarmHome, openFarmList } = useFarmNavigation()
  const expiry = describeExpiry(invitation, useNow())
  const drawing = <BinGroupDrawing height={120} />

  if (status === 'accepted') {
    return (
      <EmptyState
        title={`You're already on ${farmName}`}
        message="You accepted this invitation earlier."
        drawing={drawing}
      >
        <Button label="Open farm" onPress={() => openFarmHome(farmId)} />
      </EmptyState>
    )
  }

  return (
    <EmptyState
      title={`${invitedByName ?? 'The owner'} invited you to ${farmName}`}
      message={`You'd join as ${ROLE_PHRASES[role]}. ${ROLE_DESCRIPTIONS[role]} This invitation ${expiry}.`}
      drawing={drawing}
    >
      <InvitationButtons
        invitation={invitation}
        onAccepted={() => openFarmHome(farmId)}
        onDeclined={openFarmList}
      />
    </EmptyState>
  )
}
