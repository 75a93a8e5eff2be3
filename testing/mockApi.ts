import MockAdapter from 'axios-mock-adapter'

import { apiClient } from '@/api/client'

/** A request without a handler fails as a lost connection does. */
export const mockApi = new MockAdapter(apiClient)

afterEach(() => mockApi.reset())

export function createReply(body, headers = {}) {
  return [200, body, { 'content-type': 'application/json', ...headers }]
}

export function createErrorReply(status, reason, details = {}) {
  return [status, { reason, message: reason, ...details }]
}
