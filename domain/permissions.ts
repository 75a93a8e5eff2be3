import type { Permissions, User } from './types'

// Expiry dates are compared on the phone, so a cached status holds offline until it ends.
function isInFuture(time: string | null, now: Date): boolean {
  return time !== null && Date.parse(time) > now.getTime()
}

export function isSubscribed(user: User, now: Date): boolean {
  return user.subscriptionActive && isInFuture(user.subscriptionExpiresAt, now)
}

export function hasPaidFeatures(permissions: Permissions, now: Date): boolean {
  return permissions.hasPaidFeatures && isInFuture(permissions.paidFeaturesExpireAt, now)
}

export function canEdit(permissions: Permissions): boolean {
  return permissions.role !== 'viewer' && !permissions.isReadOnly
}
