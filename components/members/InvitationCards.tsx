import MailOpen from 'lucide-react-native/icons/mail-open'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/ui/Card'
import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { Colors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'
import { useReceivedInvitations } from '@/hooks/useInvitationLists'
import { useNow } from '@/hooks/useNow'
import { capitalizeFirst, joinDetails } from '@/utils/formatText'

import { InvitationButtons } from './InvitationButtons'
import { describeExpiry, ROLE_PHRASES } from './memberText'

const TILE_COLORS = { text: Colors.primaryDeepest, tile: Colors.lime }

/** The user's pending invitations. Renders nothing until they have been fetched. */
export function InvitationCards(): ReactNode {
  const { data: invitations } = useReceivedInvitations()
  const now = useNow()

  return invitations?.map((invitation) => {
    const sender = invitation.invitedByName && `from ${invitation.invitedByName}`
    return (
      <Card key={invitation.id} tone="success" style={styles.card}>
        <ListRow
          title={`Join ${invitation.farmName} as ${ROLE_PHRASES[invitation.role]}`}
          subtitle={capitalizeFirst(joinDetails([sender, describeExpiry(invitation, now)]))}
          leading={<IconTile icon={MailOpen} tone={TILE_COLORS} />}
        />
        <InvitationButtons invitation={invitation} />
      </Card>
    )
  })
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: Spacing.xs },
})
