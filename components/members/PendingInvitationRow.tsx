import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { revokeInvitation, type Invitation } from '@/api/members'
import { RoleBadge } from '@/components/farms/RoleBadge'
import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { Spacing } from '@/constants/layout'
import { useAction } from '@/hooks/useAction'
import { refreshInvitationLists } from '@/hooks/useInvitationLists'
import { useNow } from '@/hooks/useNow'
import { confirmAction } from '@/store/useDialogStore'
import { capitalizeFirst } from '@/utils/formatText'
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
    <View style={styles.row}>
      <AppText variant="row">{invitation.email}</AppText>
      <View style={styles.details}>
        <View style={styles.status}>
          <RoleBadge role={invitation.role} />
          <AppText variant="caption">{capitalizeFirst(describeExpiry(invitation, now))}</AppText>
        </View>
        <Button
          label="Revoke"
          accessibleName={`Revoke the invitation to ${invitation.email}`}
          variant="secondaryDanger"
          isCompact
          isBusy={revocation.isRunning}
          onPress={revocation.run}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: Spacing.xs, paddingVertical: Spacing.md },
  details: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  status: { flex: 1, alignItems: 'flex-start', gap: 2 },
})
