import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { FigureRow } from '@/components/ui/FigureRow'
import type { Truckload } from '@/domain/types'
import { describeLoad, describeLoadDetails, formatEntryMoisture } from '@/utils/describeLoad'
import { formatTime } from '@/utils/formatDate'

import { LoadFigure } from './LoadFigure'
import { LoadIcon } from './LoadIcon'

export function LoadRow({ load }: { load: Truckload }): ReactNode {
  const navigation = useNavigation()

  return (
    <FigureRow
      title={describeLoad(load)}
      subtitle={describeLoadDetails(load, formatTime(load.occurredAt), formatEntryMoisture(load))}
      leading={<LoadIcon load={load} />}
      trailing={
        <LoadFigure load={load} caption={load.ticketNo ? `#${load.ticketNo}` : undefined} />
      }
      onPress={() => navigation.navigate('LoadDetail', { farmId: load.farmId, load })}
    />
  )
}
