import type { ReactNode } from 'react'

import { SectionHeader } from '@/components/ui/SectionHeader'
import { TextButton } from '@/components/ui/TextButton'
import { canRetry } from '@/domain/failedMutations'
import type { FailedItem } from '@/domain/queue'
import { useAction } from '@/hooks/useAction'
import { retryFailedMutations } from '@/store/changes'
import { showErrorToast } from '@/utils/toast'

import { FailedItemCard } from './FailedItemCard'

export function FailedSection({ items }: { items: FailedItem[] }): ReactNode {
  const mutations = items.filter(canRetry).map((item) => item.mutation)
  const retry = useAction(() => retryFailedMutations(mutations), { onError: showErrorToast })

  return (
    <>
      <SectionHeader
        title="Failed"
        trailing={mutations.length > 1 && <TextButton label="Retry all" onPress={retry.run} />}
      />
      {items.map((item) => (
        <FailedItemCard key={item.mutation.id} item={item} />
      ))}
    </>
  )
}
