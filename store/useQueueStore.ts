import { create } from 'zustand'

import type { QueueItem } from '@/domain/queue'

import { getUserKey, readJson, writeJson } from './storage'
import { requireUser } from './useSessionStore'

export const useQueueStore = create<{ items: QueueItem[] }>(() => ({ items: [] }))

let lastUpdate: Promise<unknown> = Promise.resolve()

export async function loadQueue(userId: string): Promise<void> {
  const items = await readJson<QueueItem[]>(getUserKey(userId, 'queue'))
  useQueueStore.setState({ items: items ?? [] })
}

export async function unloadQueue(): Promise<void> {
  await lastUpdate
  useQueueStore.setState({ items: [] })
}

/** Updates run one at a time, and each is in storage before any screen shows it. */
export function updateQueue(getNextItems: (items: QueueItem[]) => QueueItem[]): Promise<void> {
  const key = getUserKey(requireUser().id, 'queue')
  const update = lastUpdate.then(async () => {
    const items = getNextItems(useQueueStore.getState().items)
    await writeJson(key, items)
    useQueueStore.setState({ items })
  })
  lastUpdate = Promise.allSettled([update])
  return update
}
