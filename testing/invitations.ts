import { addDays } from 'date-fns/addDays'

import { FARM_ID } from './factories'

export const INVITATION_ID = '7f9c2ba4-e88f-4a3b-9d21-0c5e6f7a8b9c'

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
    expiresAt: addDays(new Date(), 6).toISOString(),
    ...overrides,
  }
}
