import { AppState } from 'react-native'

import type { Billing, StorePurchase } from '@/services/Billing'

import { syncAccount } from '../sync/runner'
import { useFarmStore } from '../useFarmStore'
import { requireUser, useSessionStore } from '../useSessionStore'
import { verifyPurchase } from './purchases'

/**
 * Verifies the store's purchases for the current user: now, on each foreground, and when the
 * store reports one. It shows no message. Returns the unsubscriber.
 */
export function subscribePurchaseRecovery(billing: Billing): () => void {
  const userId = requireUser().id
  // The transactions that are being verified, or that the server has refused for this user.
  const skippedIds = new Set<string>()

  async function recoverPurchase(purchase: StorePurchase): Promise<void> {
    const isSameUser = useSessionStore.getState().user?.id === userId
    if (!isSameUser || skippedIds.has(purchase.transactionId)) return
    skippedIds.add(purchase.transactionId)
    const outcome = await verifyPurchase(billing, purchase)
    const isRefused = outcome === 'accountMismatch' || outcome === 'invalidReceipt'
    if (!isRefused) skippedIds.delete(purchase.transactionId)
  }

  async function recoverPurchases(): Promise<void> {
    // An unreachable store is normal with no signal. The next foreground queries it again.
    const purchases = await billing.getStatus().catch(() => [])
    for (const purchase of purchases) await recoverPurchase(purchase)
  }

  void recoverPurchases()
  const removePurchaseListener = billing.addPurchaseListener(recoverPurchase)
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void recoverPurchases()
  })

  return () => {
    removePurchaseListener()
    appStateSubscription.remove()
  }
}

/** A poll pulls one farm, but a changed expiry also affects the user and their other farms. */
export function subscribeExpiryChanges(): () => void {
  return useFarmStore.subscribe((state, previousState) => {
    const hasChangedExpiry = Object.values(state.snapshots).some(({ farm, permissions }) => {
      const previous = previousState.snapshots[farm.id]?.permissions
      return previous && previous.paidFeaturesExpireAt !== permissions.paidFeaturesExpireAt
    })
    if (hasChangedExpiry) void syncAccount()
  })
}
