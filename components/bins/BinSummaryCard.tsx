import type { ReactNode } from 'react'

import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import type { Bin } from '@/domain/types'
import { describeContents } from '@/utils/describeBin'
import { formatBushels, formatNumber } from '@/utils/formatNumber'
import { joinDetails } from '@/utils/formatText'

import { BinLevelDrawing } from './BinLevelDrawing'

export function BinSummaryCard({ bin, plannedBin }: { bin: Bin; plannedBin?: Bin }): ReactNode {
  return (
    <ListCard>
      <ListRow
        title={joinDetails([bin.name, describeContents(bin)])}
        subtitle={`${formatNumber(bin.currentBu)} of ${formatBushels(bin.capacityBu)} on the book`}
        leading={<BinLevelDrawing bin={bin} plannedBin={plannedBin} height={58} />}
      />
    </ListCard>
  )
}
