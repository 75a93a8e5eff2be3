import type { ReactNode } from 'react'

import { FigureRow } from '@/components/ui/FigureRow'
import { ListCard } from '@/components/ui/ListCard'
import type { Truckload } from '@/domain/types'
import { useNow } from '@/hooks/useNow'
import { describeLoad, describeLoadDetails } from '@/utils/describeLoad'
import { formatDayAndTime } from '@/utils/formatDate'

import { LoadFigure } from './LoadFigure'
import { LoadIcon } from './LoadIcon'

export function LoadSummaryCard({ load }: { load: Truckload }): ReactNode {
  const now = useNow()

  return (
    <ListCard>
      <FigureRow
        title={describeLoad(load)}
        subtitle={describeLoadDetails(load, formatDayAndTime(load.occurredAt, now))}
        leading={<LoadIcon load={load} />}
        trailing={<LoadFigure load={load} />}
      />
    </ListCard>
  )
}
