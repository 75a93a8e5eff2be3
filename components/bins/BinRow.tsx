import type { ReactNode } from 'react'

import { Badge } from '@/components/ui/Badge'
import { FigureRow } from '@/components/ui/FigureRow'
import { RowFigure } from '@/components/ui/RowFigure'
import { getFillPct, isAboveDry } from '@/domain/bins'
import { findById } from '@/domain/collections'
import type { Bin } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { describeContents } from '@/utils/describeBin'
import { formatBushels, formatMoisture } from '@/utils/formatNumber'
import { joinDetails } from '@/utils/formatText'

import { BinLevelDrawing } from './BinLevelDrawing'

export function BinRow({ bin, onPress }: { bin: Bin; onPress: () => void }): ReactNode {
  const { yards, grainTypes } = useFarm()

  return (
    <FigureRow
      title={bin.name}
      subtitle={joinDetails([
        describeContents(bin),
        bin.moisturePct !== null && formatMoisture(bin.moisturePct),
        yards.length > 1 && findById(yards, bin.yardId)?.name,
      ])}
      // The key keeps a recycled row from easing from another bin's level.
      leading={<BinLevelDrawing key={bin.id} bin={bin} height={50} />}
      trailing={
        <RowFigure
          figure={formatBushels(bin.currentBu)}
          caption={`${getFillPct(bin)}% full`}
          badge={isAboveDry(bin, grainTypes) && <Badge label="Above dry" tone="warning" />}
        />
      }
      onPress={onPress}
    />
  )
}
