import { queryClient } from '@/store/queryClient'
import { getFarmKey, getUserKey, USER_KEY, writeJson } from '@/store/storage'
import { stopSync } from '@/store/sync/runner'
import { useDialogStore } from '@/store/useDialogStore'
import { useFarmStore } from '@/store/useFarmStore'
import { useInvitationLinkStore } from '@/store/useInvitationLinkStore'
import { usePreferencesStore } from '@/store/usePreferencesStore'
import { useQueueStore } from '@/store/useQueueStore'
import { useSessionStore } from '@/store/useSessionStore'

const STORES = [
  useSessionStore,
  useFarmStore,
  useQueueStore,
  useDialogStore,
  useInvitationLinkStore,
  usePreferencesStore,
]

/** Fills the phone's storage as an earlier run of the app would have. */
export async function storeSession({ user, snapshots, queue = [] }) {
  const farmIds = snapshots.map((snapshot) => snapshot.farm.id)
  await writeJson(USER_KEY, user)
  await writeJson(getUserKey(user.id, 'farmIds'), farmIds)
  await writeJson(getUserKey(user.id, 'queue'), queue)
  for (const snapshot of snapshots) await writeJson(getFarmKey(user.id, snapshot.farm.id), snapshot)
}

/** Drops everything that is only in memory, as the end of the process does. */
export async function terminateApp() {
  await stopSync()
  queryClient.clear()
  // The state is replaced, because a merge would keep the optional fields.
  for (const store of STORES) store.setState(store.getInitialState(), true)
}

export function getQueuedMutations() {
  return useQueueStore.getState().items.map((item) => item.mutation)
}
