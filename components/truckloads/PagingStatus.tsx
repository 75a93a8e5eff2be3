import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Notice } from '@/components/ui/Notice'
import { Skeleton } from '@/components/ui/Skeleton'
import type { Paging } from '@/hooks/useEntryPages'
import { useIsOffline } from '@/hooks/useSyncStatus'
import { ConnectionError } from '@/utils/errors'

type Props = {
  paging: Paging
  /** Shown once every entry has been fetched. */
  children?: ReactNode
}

/** The end of a list of ledger entries. */
export function PagingStatus({ paging, children }: Props): ReactNode {
  const isOffline = useIsOffline()

  if (paging.isComplete) return children
  if (isOffline || paging.error instanceof ConnectionError) {
    return (
      <Notice
        tone="neutral"
        icon={CloudOff}
        title="Showing what's on this phone"
        message="Older loads need a connection."
      />
    )
  }
  if (paging.isLoading) return <Skeleton cardCount={1} />
  if (paging.error) return <ErrorNotice error={paging.error} onRetry={paging.retry} />
  return <Button label="Show older loads" variant="secondary" onPress={paging.loadMore} />
}
