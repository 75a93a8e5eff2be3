import { HttpRejectionError } from '@/api/client'
import { sendMutation } from '@/api/mutations'
import { failMutation } from '@/domain/failedMutations'
import {
  findFailedItem,
  getPendingItems,
  removeMutations,
  replaceItem,
  type PendingItem,
} from '@/domain/queue'
import { describeFailure } from '@/utils/describeMutation'
import { showToast } from '@/utils/toast'

import { updateQueue, useQueueStore } from '../useQueueStore'

const MAX_SERVER_ERROR_COUNT = 5
const TRANSIENT_STATUSES = [401, 408, 429, 502, 503, 504, 511]

function getNextItem(): PendingItem | undefined {
  return getPendingItems(useQueueStore.getState().items)[0]
}

/** Throws `error` again when the mutation stays pending. */
async function recordRejection(item: PendingItem, error: HttpRejectionError): Promise<void> {
  const { mutation } = item
  const { rejection, status } = error
  if (TRANSIENT_STATUSES.includes(status)) throw error

  const serverErrorCount = item.serverErrorCount + 1
  if (status === 500 && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
    await updateQueue((items) => replaceItem(items, { ...item, serverErrorCount }))
    throw error
  }

  const isObsolete = ['updateElement', 'deleteElement', 'deleteYard'].includes(mutation.type)
  if (rejection.reason === 'deleted' && isObsolete) {
    await updateQueue((items) => removeMutations(items, [mutation]))
    showToast('error', 'A map change was dropped', 'Someone had already deleted that part.')
    return
  }

  await updateQueue((items) => failMutation(items, mutation, rejection))
  if (findFailedItem(useQueueStore.getState().items, mutation.id)) {
    showToast('error', describeFailure(mutation, rejection), "It's kept in the Failed list.")
  }
}

async function pushItem(item: PendingItem, signal: AbortSignal): Promise<void> {
  const { mutation } = item
  try {
    const revision = await sendMutation(mutation, signal)
    await updateQueue((items) => replaceItem(items, { status: 'accepted', mutation, revision }))
  } catch (error) {
    if (!(error instanceof HttpRejectionError)) throw error
    await recordRejection(item, error)
  }
}

/**
 * Sends the pending mutations in order and returns the ids of their farms.
 * Throws at the first one whose outcome is unknown or that must wait.
 */
export async function pushMutations(signal: AbortSignal): Promise<Set<string>> {
  const farmIds = new Set<string>()
  for (let item = getNextItem(); item; item = getNextItem()) {
    await pushItem(item, signal)
    farmIds.add(item.mutation.farmId)
  }
  return farmIds
}
