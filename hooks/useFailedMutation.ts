import { useState } from 'react'

import type { Mutation } from '@/domain/mutations/types'
import { useQueueStore } from '@/store/useQueueStore'

/** The failed mutation that a form edits. It is read once, since saving removes it. */
export function useFailedMutation(mutationId: string | undefined): Mutation | undefined {
  const [item] = useState(() =>
    useQueueStore.getState().items.find(({ mutation }) => mutation.id === mutationId),
  )
  return item?.mutation
}
