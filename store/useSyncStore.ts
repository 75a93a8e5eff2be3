import { create } from 'zustand'

type SyncState = {
  /** False until the session's first sync has ended, in success or not. */
  hasAttempted: boolean
  /** Why the last sync stopped. Null after a complete one. */
  error: unknown
  /** The farm that is polled. */
  openFarmId: string | null
}

export const useSyncStore = create<SyncState>(() => ({
  hasAttempted: false,
  error: null,
  openFarmId: null,
}))
