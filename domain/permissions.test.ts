import { createPermissions, createUser } from '@/testing/factories'

import { canEdit, hasPaidFeatures, isSubscribed } from './permissions'

const EXPIRES_AT = '2026-10-01T00:00:00Z'

describe.each([
  ['is kept until its expiry', true, '2026-09-30T23:59:59Z', true],
  ['ends at its expiry', true, EXPIRES_AT, false],
  ['is not restored by a clock that is behind', false, '2026-01-01T00:00:00Z', false],
])('a cached subscription %s', (_, isActive, now, expected) => {
  test('for the user', () => {
    const user = createUser({ subscriptionActive: isActive, subscriptionExpiresAt: EXPIRES_AT })

    expect(isSubscribed(user, new Date(now))).toBe(expected)
  })

  test('for the farm', () => {
    const permissions = createPermissions({
      hasPaidFeatures: isActive,
      paidFeaturesExpireAt: EXPIRES_AT,
    })

    expect(hasPaidFeatures(permissions, new Date(now))).toBe(expected)
  })
})

test.each([
  [{ role: 'owner' }, true],
  [{ role: 'editor' }, true],
  [{ role: 'viewer' }, false],
  [{ role: 'owner', isReadOnly: true }, false],
])('canEdit for %j is %s', (overrides, expected) => {
  expect(canEdit(createPermissions(overrides))).toBe(expected)
})
