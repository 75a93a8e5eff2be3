import { appendMutations } from '@/domain/queue'

import { createLoadChange, createMutation, FARM_ID } from './factories'

export function createUnsentQueue(farmId = FARM_ID) {
  return appendMutations([], [createMutation({ ...createLoadChange(), farmId })])
}

export function createFailedQueue(change, reason, details = {}) {
  const rejection = { reason, message: reason, ...details }
  return [{ status: 'failed', mutation: createMutation(change), rejection, dependents: [] }]
}
