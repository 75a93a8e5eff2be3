import Clock from 'lucide-react-native/icons/clock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { ListCard } from '@/components/ui/ListCard'
import { Notice } from '@/components/ui/Notice'
import { getEntriesSinceAmount } from '@/domain/adjustments'
import type { Rejection } from '@/domain/rejection'
import type { Bin } from '@/domain/types'
import { useBinActions } from '@/hooks/useBinActions'
import { useBinHistory } from '@/hooks/useBinHistory'
import { useNow } from '@/hooks/useNow'
import { describeRejection } from '@/utils/describeError'
import { formatBushels } from '@/utils/formatNumber'

import { HistoryRow } from '../history/HistoryRow'

const MAX_ENTRY_COUNT = 10

type Props = {
  bin: Bin
  /** The book amount that the user saw when they entered theirs. */
  expectedBu: number
  rejection: Rejection | undefined
}

/** What a user must see before setting a bin's amount: a block, and entries they have missed. */
export function StockNotices({ bin, expectedBu, rejection }: Props): ReactNode {
  const { entries } = useBinHistory(bin.id)
  const { fixCapacity } = useBinActions(bin)
  const now = useNow()
  const missedEntries = getEntriesSinceAmount(entries, expectedBu).slice(0, MAX_ENTRY_COUNT)
  const hasChanged = bin.currentBu !== expectedBu

  return (
    <>
      {rejection && (
        <Notice tone="danger" icon={TriangleAlert} {...describeRejection(rejection)}>
          {rejection.reason === 'overCapacity' && (
            <Button label="Fix capacity" variant="secondary" isCompact onPress={fixCapacity} />
          )}
        </Notice>
      )}
      {hasChanged && (
        <Notice
          tone="warning"
          icon={Clock}
          title="The bin's amount has changed"
          message={`The book went from ${formatBushels(expectedBu)} to ${formatBushels(bin.currentBu)}. Check that your amount allows for what was logged since.`}
        />
      )}
      {hasChanged && missedEntries.length > 0 && (
        <ListCard>
          {missedEntries.map((entry) => (
            <HistoryRow key={entry.id} entry={entry} now={now} />
          ))}
        </ListCard>
      )}
    </>
  )
}
