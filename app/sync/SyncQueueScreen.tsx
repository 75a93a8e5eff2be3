import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'

import { BinGroupDrawing } from '@/components/drawings/BinGroupDrawing'
import { FailedSection } from '@/components/sync/FailedSection'
import { PendingSection } from '@/components/sync/PendingSection'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useAction } from '@/hooks/useAction'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { syncAccount } from '@/store/sync/runner'
import { formatCount } from '@/utils/formatText'

export function SyncQueueScreen(): ReactNode {
  const { pendingItems, failedItems, summary } = useSyncStatus()
  const sync = useAction(syncAccount)
  const hasOnlyFailures = failedItems.length > 0 && pendingItems.length === 0

  return (
    <Screen>
      <ScreenHeader
        title="Unsent work"
        subtitle={
          hasOnlyFailures ? `${formatCount(failedItems.length, 'change')} to review` : summary
        }
      />
      <ScreenContent onRefresh={syncAccount}>
        {failedItems.length > 0 && <FailedSection items={failedItems} />}
        {pendingItems.length > 0 && <PendingSection items={pendingItems} />}
        {failedItems.length + pendingItems.length === 0 && (
          <EmptyState
            title="Nothing left to send"
            message="Everything from this phone has reached your farms."
            drawing={<BinGroupDrawing height={104} />}
          />
        )}
      </ScreenContent>
      {pendingItems.length > 0 && (
        <ScreenFooter>
          <Button label="Sync now" icon={RefreshCw} isBusy={sync.isRunning} onPress={sync.run} />
        </ScreenFooter>
      )}
    </Screen>
  )
}
