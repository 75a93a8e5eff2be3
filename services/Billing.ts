export type StorePurchase = {
  platform: 'ios' | 'android'
  /** The signed transaction on iOS, the purchase token on Android. Never log it. */
  receipt: string
  transactionId: string
}

export type StoreProduct = {
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string
  period: 'month' | 'year'
}

export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' } | { status: 'cancelled' }

/** The app store's billing. Each promise rejects when the store fails or is unreachable. */
export type Billing = {
  getProduct(): Promise<StoreProduct>
  /** Returns the store account's current and unfinished purchases, with no prompt. */
  getStatus(): Promise<StorePurchase[]>
  purchase(billingAccountId: string): Promise<PurchaseResult>
  /** Can prompt for the store password, so call it only on a tap. */
  restore(): Promise<StorePurchase[]>
  /** Call it after the server has verified the purchase. */
  finishTransaction(purchase: StorePurchase): Promise<void>
  /**
   * Reports purchases that complete outside `purchase`, such as a pending payment or a renewal.
   * Returns the function that removes the listener.
   */
  addPurchaseListener(listener: (purchase: StorePurchase) => void): () => void
  /** The store page where the user cancels or changes the subscription. */
  managementUrl: string
}
