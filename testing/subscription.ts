import { createPermissions, createSnapshot, createUser } from './factories'
import { createReply, mockApi } from './mockApi'

export const PURCHASE = { platform: 'ios', receipt: 'receipt-1', transactionId: 'transaction-1' }
export const ACTIVE_STATUS = {
  subscriptionActive: true,
  subscriptionExpiresAt: '2999-06-15T18:00:00Z',
}
export const LAPSED_STATUS = {
  subscriptionActive: false,
  subscriptionExpiresAt: '2020-06-15T18:00:00Z',
}

export function createFreeUser() {
  return createUser({ subscriptionActive: false, subscriptionExpiresAt: null })
}

export function createFreeSnapshot(permissions = {}) {
  const freePermissions = { hasPaidFeatures: false, paidFeaturesExpireAt: null, ...permissions }
  return createSnapshot({ permissions: createPermissions(freePermissions) })
}

/** After a verification succeeds, GET /me returns its status too. */
export function mockVerification(reply = createReply(ACTIVE_STATUS)) {
  mockApi.onPost('/subscription/verify').reply(() => {
    const [statusCode, body] = reply
    if (statusCode === 200) mockApi.onGet('/me').reply(() => createReply(createUser(body)))
    return reply
  })
}
