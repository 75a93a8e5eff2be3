import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { ListRow } from '@/components/ui/ListRow'
import { Notice } from '@/components/ui/Notice'
import { Colors } from '@/constants/colors'
import { Radius, Spacing } from '@/constants/layout'
import type { FailedItem } from '@/domain/queue'
import { useCachedFarm } from '@/hooks/useCachedFarms'
import { useNow } from '@/hooks/useNow'
import { describeRejection } from '@/utils/describeError'
import { describeFailure, describeMutation, describeMutationValues } from '@/utils/describeMutation'
import { formatDayAndTime } from '@/utils/formatDate'
import { formatCount, joinDetails } from '@/utils/formatText'

import { ConflictingLoad } from './ConflictingLoad'
import { FailedItemActions } from './FailedItemActions'

export function FailedItemCard({ item }: { item: FailedItem }): ReactNode {
  const { mutation, rejection, dependents } = item
  const state = useCachedFarm(mutation.farmId)
  const now = useNow()
  const summary = describeMutation(mutation, state?.bins ?? [])
  const time = mutation.type === 'createLoad' ? mutation.body.occurredAt : mutation.createdAt
  const detailLines = [
    joinDetails([state?.farm.name, formatDayAndTime(time, now)]),
    describeMutationValues(mutation),
  ]
  const cause = describeRejection(rejection)
  const isCauseInTitle = rejection.reason === 'stockChanged'

  return (
    <Notice
      tone={rejection.reason === 'duplicateId' ? 'info' : 'danger'}
      icon={TriangleAlert}
      title={describeFailure(mutation, rejection)}
    >
      <View style={styles.summary}>
        <ListRow title={summary} subtitle={detailLines.filter(Boolean).join('\n')} />
      </View>
      <View style={styles.cause}>
        {!isCauseInTitle && <AppText variant="control">{cause.title}</AppText>}
        <AppText variant="caption">{cause.message}</AppText>
        {rejection.conflictingLoadId !== undefined && (
          <ConflictingLoad loadId={rejection.conflictingLoadId} />
        )}
        {dependents.length > 0 && (
          <AppText variant="caption">
            This also holds back {formatCount(dependents.length, 'later change')}.
          </AppText>
        )}
      </View>
      <FailedItemActions item={item} summary={summary} />
    </Notice>
  )
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.field,
    backgroundColor: Colors.card,
  },
  cause: { gap: Spacing.xs, paddingHorizontal: Spacing.md, paddingVertical: Spacing.xs },
})
