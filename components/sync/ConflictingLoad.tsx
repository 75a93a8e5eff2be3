import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { fetchLoad } from '@/api/ledger'
import { AppText } from '@/components/ui/AppText'
import { useNow } from '@/hooks/useNow'
import { summarizeLoads } from '@/utils/describeLoad'
import { formatDayAndTime } from '@/utils/formatDate'

/** Names the later load that blocked a void or a correction, once it has been fetched. */
export function ConflictingLoad({ loadId }: { loadId: string }): ReactNode {
  const { data: load } = useQuery({ queryKey: ['load', loadId], queryFn: () => fetchLoad(loadId) })
  const now = useNow()
  if (!load) return null

  return (
    <AppText variant="caption">
      That load: {summarizeLoads([load])} · {formatDayAndTime(load.occurredAt, now)}
    </AppText>
  )
}
