import { verifyReceipt } from '@/api/subscription'
import { hasReason } from '@/domain/rejection'
import type { Schemas } from '@/domain/types'
import type { Billing, StorePurchase } from '@/services/Billing'
import { reportUnexpectedError } from '@/utils/reportError'

import { syncAccount } from '../sync/runner'
import { requireUser, updateUser, useSessionStore } from '../useSessionStore'

// When several purchases are verified, the earliest of these outcomes is the result.
const VERIFICATION_OUTCOMES = [
  'active',
  'unconfirmed',
  'accountMismatch',
  'invalidReceipt',
  'inactive',
] as const

type VerificationOutcome = (typeof VERIFICATION_OUTCOMES)[number]

export type PurchaseOutcome = VerificationOutcome | 'cancelled' | 'pending' | 'storeFailed'

async function applyStatus(userId: string, status: Schemas['SubscriptionStatus']): Promise<void> {
  const { user } = useSessionStore.getState()
  if (user?.id !== userId) return
  await updateUser({ ...user, ...status })
  // The permissions of the user's farms depend on `status`.
  void syncAccount()
}

/** Finishes the transaction only after a 200, so the store reports an unconfirmed one again. */
export async function verifyPurchase(
  billing: Billing,
  purchase: StorePurchase,
): Promise<VerificationOutcome> {
  const userId = requireUser().id
  try {
    const status = await verifyReceipt(purchase)
    await billing.finishTransaction(purchase).catch(reportUnexpectedError)
    await applyStatus(userId, status)
    return status.subscriptionActive ? 'active' : 'inactive'
  } catch (error) {
    if (hasReason(error, 'accountMismatch')) return 'accountMismatch'
    if (hasReason(error, 'invalidReceipt')) return 'invalidReceipt'
    reportUnexpectedError(error)
    return 'unconfirmed'
  }
}

async function verifyPurchases(
  billing: Billing,
  purchases: StorePurchase[],
): Promise<VerificationOutcome> {
  const outcomes: VerificationOutcome[] = []
  for (const purchase of purchases) outcomes.push(await verifyPurchase(billing, purchase))
  return VERIFICATION_OUTCOMES.find((outcome) => outcomes.includes(outcome)) ?? 'inactive'
}

/** Verifies the existing purchases first, so a retry never starts a second payment. */
export async function purchaseSubscription(billing: Billing): Promise<PurchaseOutcome> {
  const existingOutcome = await verifyPurchases(billing, await billing.getStatus())
  if (existingOutcome === 'active' || existingOutcome === 'unconfirmed') return existingOutcome

  const result = await billing.purchase(requireUser().billingAccountId)
  return result.status === 'purchased' ? verifyPurchase(billing, result.purchase) : result.status
}

export async function restoreSubscription(billing: Billing): Promise<PurchaseOutcome> {
  return verifyPurchases(billing, await billing.restore())
}
