import type { ReactNode } from 'react'

import { ListRow } from '@/components/ui/ListRow'
import type { Mutation } from '@/domain/mutations/types'
import { useCachedFarm } from '@/hooks/useCachedFarms'
import { describeMutation } from '@/utils/describeMutation'
import { formatDayAndTime } from '@/utils/formatDate'
import { joinDetails } from '@/utils/formatText'

import { PendingBadge } from './PendingBadge'

export function PendingItemRow({ mutation, now }: { mutation: Mutation; now: Date }): ReactNode {
  const state = useCachedFarm(mutation.farmId)

  return (
    <ListRow
      title={describeMutation(mutation, state?.bins ?? [])}
      subtitle={joinDetails([state?.farm.name, formatDayAndTime(mutation.createdAt, now)])}
      trailing={<PendingBadge />}
    />
  )
}
