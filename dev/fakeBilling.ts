import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'

import type { Billing, StorePurchase } from '@/services/Billing'

const OWNED_KEY = 'fakeStore/ownedPurchases'
const UNFINISHED_KEY = 'fakeStore/unfinishedPurchases'

async function readPurchases(key: string): Promise<StorePurchase[]> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? '[]')
}

/** A store that approves every purchase. Only the dev server accepts its receipts. */
export const fakeBilling: Billing = {
  managementUrl: 'https://example.com/subscriptions',
  getProduct: async () => ({ displayPrice: '$99.99', period: 'year' }),
  getStatus: () => readPurchases(UNFINISHED_KEY),
  restore: () => readPurchases(OWNED_KEY),
  finishTransaction: () => AsyncStorage.removeItem(UNFINISHED_KEY),
  // No purchase completes outside `purchase`, so there is nothing to report.
  addPurchaseListener: () => () => undefined,

  async purchase() {
    const transactionId = randomUUID()
    const receipt = `dev:${transactionId}`
    const purchase: StorePurchase = { platform: 'ios', receipt, transactionId }
    await AsyncStorage.setItem(OWNED_KEY, JSON.stringify([purchase]))
    await AsyncStorage.setItem(UNFINISHED_KEY, JSON.stringify([purchase]))
    return { status: 'purchased', purchase }
  },
}
