import { useEffect } from 'react'

import { subscribeExpiryChanges, subscribePurchaseRecovery } from '@/store/subscription/triggers'

import { useServices } from './useServices'

/** Keeps the signed-in user's subscription consistent with the store and the server. */
export function useSubscriptionSync(): void {
  const { billing } = useServices()

  useEffect(() => subscribePurchaseRecovery(billing), [billing])
  useEffect(() => subscribeExpiryChanges(), [])
}
