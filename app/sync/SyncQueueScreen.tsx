import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'

import { BinGroupDrawing } from '@/components/drawings/BinGroupDrawing'
import { FailedItemCard } from '@/components/sync/FailedItemCard'
import { PendingItemRow } from '@/components/sync/PendingItemRow'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ListCardCell } from '@/components/ui/ListCardCell'
import { Screen } from '@/components/ui/Screen'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { ScreenList } from '@/components/ui/ScreenList'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { useAction } from '@/hooks/useAction'
import { useNow } from '@/hooks/useNow'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { syncAccount } from '@/store/sync/runner'

export function SyncQueueScreen(): ReactNode {
  const { pendingItems, failedItems, summary } = useSyncStatus()
  const now = useNow()
  const sync = useAction(syncAccount)

  const header = (
    <>
      {failedItems.length > 0 && <SectionHeader title="Failed" />}
      {failedItems.map((item) => (
        <FailedItemCard key={item.mutation.id} item={item} />
      ))}
      {pendingItems.length > 0 && <SectionHeader title="Waiting to sync" />}
      {failedItems.length + pendingItems.length === 0 && (
        <EmptyState
          title="Nothing left to send"
          message="Everything from this phone has reached your farms."
          drawing={<BinGroupDrawing height={104} />}
        />
      )}
    </>
  )

  return (
    <Screen>
      <ScreenHeader title="Unsent work" subtitle={summary} />
      <ScreenList
        header={header}
        data={pendingItems}
        keyExtractor={(item) => item.mutation.id}
        onRefresh={syncAccount}
        renderItem={({ item, index }) => (
          <ListCardCell isFirst={index === 0} isLast={index === pendingItems.length - 1}>
            <PendingItemRow mutation={item.mutation} now={now} />
          </ListCardCell>
        )}
      />
      {pendingItems.length > 0 && (
        <ScreenFooter>
          <Button label="Sync now" icon={RefreshCw} isBusy={sync.isRunning} onPress={sync.run} />
        </ScreenFooter>
      )}
    </Screen>
  )
}
