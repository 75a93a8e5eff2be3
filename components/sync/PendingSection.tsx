import type { ReactNode } from 'react'

import { AppText } from '@/components/ui/AppText'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { SectionHeader } from '@/components/ui/SectionHeader'
import type { PendingItem } from '@/domain/queue'
import { useNow } from '@/hooks/useNow'
import { formatCount } from '@/utils/formatText'

import { PendingItemRow } from './PendingItemRow'

const MAX_ROW_COUNT = 50

export function PendingSection({ items }: { items: PendingItem[] }): ReactNode {
  const now = useNow()
  const newestItems = items.slice(-MAX_ROW_COUNT).reverse()
  const earlierCount = items.length - newestItems.length

  return (
    <>
      <SectionHeader title="Waiting to sync" />
      <AppText variant="paragraph">
        These are kept on this phone, and are sent when Binstead is open with a signal.
      </AppText>
      <ListCard>
        {newestItems.map(({ mutation }) => (
          <PendingItemRow key={mutation.id} mutation={mutation} now={now} />
        ))}
        {earlierCount > 0 && (
          <ListRow title={`And ${formatCount(earlierCount, 'earlier change')}`} />
        )}
      </ListCard>
    </>
  )
}
