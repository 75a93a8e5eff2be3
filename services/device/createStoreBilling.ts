import { AppState, Platform } from 'react-native'

import { type NativeProduct, type NativePurchase, StoreBilling } from '@/modules/store-billing'
import type { Billing, PurchaseResult, StoreProduct, StorePurchase } from '@/services/Billing'

const MAX_QUERY_ATTEMPTS = 3

const MANAGEMENT_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
}

const PERIODS_BY_DURATION: Partial<Record<string, StoreProduct['period']>> = {
  P1M: 'month',
  P12M: 'year',
  P1Y: 'year',
}

/** Returns the App Store or Google Play billing for the subscription `productId`. */
export function createStoreBilling(productId: string): Billing {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android'

  function selectPaidPurchases(purchases: NativePurchase[]): StorePurchase[] {
    // On iOS one transaction can be both current and unfinished.
    const purchasesById = new Map<string, StorePurchase>()
    for (const { productIds, state, receipt, transactionId } of purchases) {
      if (productIds.includes(productId) && state !== 'pending') {
        purchasesById.set(transactionId, { platform, receipt, transactionId })
      }
    }
    return [...purchasesById.values()]
  }

  async function getProduct(): Promise<StoreProduct> {
    return parseProduct(await retryTransientErrors(() => StoreBilling.getProduct(productId)))
  }

  async function getStatus(): Promise<StorePurchase[]> {
    return selectPaidPurchases(await queryPurchases())
  }

  async function purchaseProduct(billingAccountId: string): Promise<PurchaseResult> {
    const result = await StoreBilling.purchaseProduct(productId, billingAccountId)
    if (result.status === 'cancelled' || result.status === 'pending') {
      return { status: result.status }
    }

    const purchases = result.status === 'alreadyOwned' ? await queryPurchases() : result.purchases
    const [purchase] = selectPaidPurchases(purchases)
    if (purchase) return { status: 'purchased', purchase }
    if (purchases.some(({ state }) => state === 'pending')) return { status: 'pending' }
    throw new Error(`The store returned status ${result.status} but no purchase of ${productId}`)
  }

  async function restorePurchases(): Promise<StorePurchase[]> {
    if (platform === 'ios') await StoreBilling.syncPurchases()
    return getStatus()
  }

  async function finishTransaction({ transactionId }: StorePurchase): Promise<void> {
    // The server acknowledges Google Play purchases.
    if (platform === 'ios') await StoreBilling.finishTransaction(transactionId)
  }

  function addPurchaseListener(listener: (purchase: StorePurchase) => void): () => void {
    let isListening = true

    function reportPurchases(purchases: NativePurchase[]): void {
      if (!isListening) return
      for (const purchase of selectPaidPurchases(purchases)) listener(purchase)
    }

    const updateSubscription = StoreBilling.addListener('onPurchasesUpdated', ({ purchases }) =>
      reportPurchases(purchases),
    )
    // Google Play can omit the event for a payment that completes while the app is in the
    // background. A failed query is repeated on the next foreground.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (platform !== 'android' || appState !== 'active') return
      queryPurchases().then(
        (purchases) => reportPurchases(purchases.filter(({ state }) => state === 'unacknowledged')),
        () => undefined,
      )
    })

    return () => {
      isListening = false
      updateSubscription.remove()
      appStateSubscription.remove()
    }
  }

  return {
    getProduct,
    getStatus,
    purchase: purchaseProduct,
    restore: restorePurchases,
    finishTransaction,
    addPurchaseListener,
    managementUrl: MANAGEMENT_URLS[platform],
  }
}

function parseProduct({ displayPrice, billingPeriod }: NativeProduct): StoreProduct {
  const period = PERIODS_BY_DURATION[billingPeriod]
  if (!period) throw new Error(`billingPeriod must be one month or one year, got ${billingPeriod}`)
  return { displayPrice, period }
}

function queryPurchases(): Promise<NativePurchase[]> {
  return retryTransientErrors(() => StoreBilling.getPurchases())
}

async function retryTransientErrors<T>(query: () => Promise<T>, attempt = 1): Promise<T> {
  try {
    return await query()
  } catch (error) {
    const isTransient =
      error instanceof Error && 'code' in error && error.code === 'ERR_STORE_TRANSIENT'
    if (!isTransient || attempt === MAX_QUERY_ATTEMPTS) throw error
    return retryTransientErrors(query, attempt + 1)
  }
}
