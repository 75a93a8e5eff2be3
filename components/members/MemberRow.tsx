import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RoleBadge } from '@/components/farms/RoleBadge'
import { AppText } from '@/components/ui/AppText'
import { Spacing } from '@/constants/layout'
import type { Member } from '@/domain/types'
import { useUser } from '@/hooks/useUser'

import { Avatar } from './Avatar'
import { getMemberName } from './memberText'

type Props = { member: Member; trailing?: ReactNode }

export function MemberRow({ member, trailing }: Props): ReactNode {
  const isCurrentUser = useUser().id === member.userId
  const name = getMemberName(member)

  return (
    <View style={styles.row}>
      <Avatar name={name} isCurrentUser={isCurrentUser} />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="row" style={styles.name}>
            {isCurrentUser ? `${name} (you)` : name}
          </AppText>
          <RoleBadge role={member.role} />
        </View>
        <AppText variant="caption">{member.email}</AppText>
      </View>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md, paddingVertical: Spacing.md },
  text: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: Spacing.sm },
  name: { flexShrink: 1 },
})
