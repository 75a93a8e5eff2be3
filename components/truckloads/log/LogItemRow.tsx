import type { ReactNode } from 'react'

import { ListCardCell } from '@/components/ui/ListCardCell'
import type { LogItem } from '@/hooks/useLoadLog'

import { DayHeader } from './DayHeader'
import { SwipeableLoadRow } from './SwipeableLoadRow'

export function LogItemRow({
  item,
  isFirstItem,
}: {
  item: LogItem
  isFirstItem: boolean
}): ReactNode {
  if (item.type === 'day') {
    return (
      <DayHeader day={item.day} loads={item.isComplete ? item.loads : []} isFirst={isFirstItem} />
    )
  }

  return (
    <ListCardCell isFirst={item.isFirst} isLast={item.isLast} hasPadding={false}>
      <SwipeableLoadRow load={item.load} />
    </ListCardCell>
  )
}
