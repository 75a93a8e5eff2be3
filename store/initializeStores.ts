import { setApiUrl } from '@/api/client'
import type { Services } from '@/services/Services'

import { restoreSession } from './session'
import { configureReachability } from './sync/triggers'
import { useSessionStore } from './useSessionStore'

export async function initializeStores({ settings, tokenStorage }: Services): Promise<void> {
  // The stores and the sync runner outlive the remount that follows the crash screen.
  if (useSessionStore.getState().user) return
  setApiUrl(settings.apiUrl)
  configureReachability(settings.apiUrl)
  await restoreSession(tokenStorage)
}
