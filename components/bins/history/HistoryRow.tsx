import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { LoadFigure } from '@/components/truckloads/LoadFigure'
import { LoadIcon } from '@/components/truckloads/LoadIcon'
import { FigureRow } from '@/components/ui/FigureRow'
import { isTruckload } from '@/domain/entries'
import type { LedgerEntry } from '@/domain/types'
import { describeLoadAtBin, describeLoadDetails, formatEntryMoisture } from '@/utils/describeLoad'
import { formatDayAndTime } from '@/utils/formatDate'
import { formatNumber } from '@/utils/formatNumber'
import { joinDetails } from '@/utils/formatText'

import { AdjustmentRow } from './AdjustmentRow'

export function HistoryRow({ entry, now }: { entry: LedgerEntry; now: Date }): ReactNode {
  const navigation = useNavigation()
  if (!isTruckload(entry)) return <AdjustmentRow adjustment={entry} now={now} />

  return (
    <FigureRow
      title={joinDetails([describeLoadAtBin(entry), formatEntryMoisture(entry)])}
      subtitle={describeLoadDetails(entry, formatDayAndTime(entry.occurredAt, now))}
      leading={<LoadIcon load={entry} />}
      trailing={<LoadFigure load={entry} caption={`${formatNumber(entry.resultingBu)} in bin`} />}
      onPress={() => navigation.navigate('LoadDetail', { farmId: entry.farmId, load: entry })}
    />
  )
}
