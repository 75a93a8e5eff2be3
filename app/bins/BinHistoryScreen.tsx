import type { ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { HistoryRow } from '@/components/bins/history/HistoryRow'
import { StockChart } from '@/components/bins/history/StockChart'
import { PagingStatus } from '@/components/truckloads/PagingStatus'
import { ListCardCell } from '@/components/ui/ListCardCell'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { ScreenList } from '@/components/ui/ScreenList'
import { useBin } from '@/hooks/useBin'
import { useBinHistory } from '@/hooks/useBinHistory'
import { useNow } from '@/hooks/useNow'
import { refreshAll } from '@/store/sync/runner'

export function BinHistoryScreen({ route }: ScreenProps<'BinHistory'>): ReactNode {
  const bin = useBin(route.params.binId)
  const { entries, paging } = useBinHistory(bin.id)
  const now = useNow()

  return (
    <Screen>
      <ScreenHeader title="History" subtitle={bin.name} />
      <ScreenList
        header={<StockChart bin={bin} entries={entries} now={now} />}
        footer={<PagingStatus paging={paging} />}
        data={entries}
        keyExtractor={(entry) => entry.id}
        onEndReached={paging.loadMore}
        onRefresh={refreshAll}
        renderItem={({ item, index }) => (
          <ListCardCell isFirst={index === 0} isLast={index === entries.length - 1}>
            <HistoryRow entry={item} now={now} />
          </ListCardCell>
        )}
      />
    </Screen>
  )
}
