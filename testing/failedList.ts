import { createSnapshot } from './factories'
import { createFailedQueue } from './queues'
import { pressButton, renderApp } from './renderApp'

export async function openFailedList(
  change,
  reason,
  { snapshots = [createSnapshot()], ...details } = {},
) {
  await renderApp({ snapshots, queue: createFailedQueue(change, reason, details) })
  await pressButton(/saved/)
}
