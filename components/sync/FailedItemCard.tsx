import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Notice } from '@/components/ui/Notice'
import type { FailedItem } from '@/domain/queue'
import { useCachedFarm } from '@/hooks/useCachedFarms'
import { useNow } from '@/hooks/useNow'
import { describeRejection } from '@/utils/describeError'
import { describeFailure, describeMutation } from '@/utils/describeMutation'
import { formatDayAndTime } from '@/utils/formatDate'
import { formatCount, joinDetails } from '@/utils/formatText'

import { ConflictingLoad } from './ConflictingLoad'
import { FailedItemActions } from './FailedItemActions'

export function FailedItemCard({ item }: { item: FailedItem }): ReactNode {
  const { mutation, rejection, dependents } = item
  const state = useCachedFarm(mutation.farmId)
  const now = useNow()
  const summary = describeMutation(mutation, state?.bins ?? [])
  const cause = describeRejection(rejection)

  return (
    <Notice
      tone={rejection.reason === 'duplicateId' ? 'info' : 'danger'}
      icon={TriangleAlert}
      title={describeFailure(mutation, rejection)}
      message={joinDetails([state?.farm.name, formatDayAndTime(mutation.createdAt, now)])}
    >
      <View>
        <AppText variant="row">{summary}</AppText>
        <AppText>{cause.title}</AppText>
        <AppText variant="caption">{cause.message}</AppText>
        {rejection.conflictingLoadId !== undefined && (
          <ConflictingLoad loadId={rejection.conflictingLoadId} />
        )}
        {dependents.length > 0 && (
          <AppText variant="caption">
            Held with it: {formatCount(dependents.length, 'later change')}.
          </AppText>
        )}
      </View>
      <FailedItemActions item={item} summary={summary} />
    </Notice>
  )
}
