import { appendMutations } from '@/domain/queue'

import {
  createLoadChange,
  createMutation,
  createPermissions,
  createSnapshot,
  createUser,
  FARM_ID,
} from './factories'
import { createReply, mockApi } from './mockApi'

export const INVITATION_ID = '7f9c2ba4-e88f-4a3b-9d21-0c5e6f7a8b9c'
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

export function createInvitation(overrides = {}) {
  return {
    id: INVITATION_ID,
    farmId: FARM_ID,
    farmName: 'Coulee Acres',
    invitedByName: 'Dana',
    email: 'lee@example.com',
    role: 'editor',
    status: 'pending',
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 6 * 86_400_000).toISOString(),
    ...overrides,
  }
}

export function createUnsentQueue(farmId = FARM_ID) {
  return appendMutations([], [createMutation({ ...createLoadChange(), farmId })])
}

/** After a verification succeeds, GET /me returns its status too. */
export function mockVerification(reply = createReply(ACTIVE_STATUS)) {
  mockApi.onPost('/subscription/verify').reply(() => {
    const [statusCode, body] = reply
    if (statusCode === 200) mockApi.onGet('/me').reply(() => createReply(createUser(body)))
    return reply
  })
}

/** Answers the sync requests, so that the app is online. */
export function mockSync(user, { farm, revision, permissions }) {
  mockApi.onGet('/me').reply(() => createReply(user))
  mockApi.onGet('/farms').reply(() => createReply([{ ...farm, revision, permissions }]))
  mockApi.onGet(`/farms/${farm.id}/snapshot`).reply(304)
}
