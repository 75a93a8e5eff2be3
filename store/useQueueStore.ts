import { create } from 'zustand'

import type { QueueItem } from '@/domain/queue'

import { createMutex } from './createMutex'
import { getUserKey, readJson, writeJson } from './storage'
import { requireUser } from './useSessionStore'

export const useQueueStore = create<{ items: QueueItem[] }>(() => ({ items: [] }))

const runExclusively = createMutex()

export async function loadQueue(userId: string): Promise<void> {
  const items = await readJson<QueueItem[]>(getUserKey(userId, 'queue'))
  useQueueStore.setState({ items: items ?? [] })
}

export function unloadQueue(): Promise<void> {
  return runExclusively(async () => useQueueStore.setState({ items: [] }))
}

/** Updates run one at a time, and each is in storage before any screen shows it. */
export function updateQueue(
  getNextItems: (items: QueueItem[]) => QueueItem[],
  maxByteCount?: number,
): Promise<void> {
  const key = getUserKey(requireUser().id, 'queue')
  return runExclusively(async () => {
    const items = getNextItems(useQueueStore.getState().items)
    await writeJson(key, items, maxByteCount)
    useQueueStore.setState({ items })
  })
}
