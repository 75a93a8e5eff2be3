import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

import type { Invitation } from '@/api/members'
import type { Member, Role } from '@/domain/types'

export const ROLE_PHRASES: Record<Role, string> = {
  owner: 'the owner',
  editor: 'an editor',
  viewer: 'a viewer',
}

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: 'The owner runs the farm and chooses its crew.',
  editor: 'Editors log loads and change bins and yards.',
  viewer: "Viewers see the farm but can't change it.",
}

export function getMemberName({ displayName, email }: Member): string {
  return displayName ?? email
}

export function describeExpiry({ expiresAt }: Invitation, now: Date): string {
  const dayCount = differenceInCalendarDays(expiresAt, now)
  if (dayCount <= 0) return 'expires today'
  return dayCount === 1 ? 'expires tomorrow' : `expires in ${dayCount} days`
}
