import Droplet from 'lucide-react-native/icons/droplet'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import type { ReactNode } from 'react'

import { PendingBadge } from '@/components/sync/PendingBadge'
import { FigureRow } from '@/components/ui/FigureRow'
import { IconTile } from '@/components/ui/IconTile'
import { RowFigure } from '@/components/ui/RowFigure'
import type { Adjustment } from '@/domain/types'
import { formatEntryMoisture } from '@/utils/describeLoad'
import { formatDayAndTime } from '@/utils/formatDate'
import { formatBushels } from '@/utils/formatNumber'
import { capitalizeFirst, formatAuthor, joinDetails } from '@/utils/formatText'

function getTitle({ kind, resultingBu }: Adjustment): string {
  if (kind === 'setMoisture') return 'Moisture set'
  return resultingBu === 0 ? 'Marked empty' : 'Amount set'
}

export function AdjustmentRow({
  adjustment,
  now,
}: {
  adjustment: Adjustment
  now: Date
}): ReactNode {
  const { kind, resultingBu, grainType, isPending } = adjustment
  const moisture = formatEntryMoisture(adjustment)
  const setsAmount = kind === 'setStock'

  return (
    <FigureRow
      title={joinDetails([getTitle(adjustment), setsAmount && moisture])}
      subtitle={joinDetails([
        formatDayAndTime(adjustment.occurredAt, now),
        formatAuthor(adjustment.loggedByName),
      ])}
      leading={<IconTile icon={setsAmount ? SlidersHorizontal : Droplet} tone="warning" />}
      trailing={
        <RowFigure
          figure={setsAmount ? formatBushels(resultingBu) : moisture}
          caption={isPending ? undefined : capitalizeFirst(grainType ?? '')}
          badge={isPending && <PendingBadge />}
        />
      }
    />
  )
}
