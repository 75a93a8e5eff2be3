import type { ReactNode } from 'react'

import { AppText } from '@/components/ui/AppText'
import type { AdjustmentCreate } from '@/domain/stock'
import { formatAdjustmentValue } from '@/utils/describeMutation'
import { formatDate, formatTime } from '@/utils/formatDate'

/** Loads since then, the user's own included, can have outdated a failed adjustment's figure. */
export function UnsavedAdjustment({ adjustment }: { adjustment: AdjustmentCreate }): ReactNode {
  const time = `${formatDate(adjustment.occurredAt)} at ${formatTime(adjustment.occurredAt)}`

  return (
    <AppText variant="caption">
      {`You entered ${formatAdjustmentValue(adjustment)} on ${time}. Save what's in the bin now.`}
    </AppText>
  )
}
