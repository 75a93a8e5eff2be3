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

/** Answers the sync requests, so that the app is online. */
export function mockSync(user, { farm, revision, permissions }) {
  mockApi.onGet('/me').reply(() => createReply(user))
  mockApi.onGet('/farms').reply(() => createReply([{ ...farm, revision, permissions }]))
  mockApi.onGet(`/farms/${farm.id}/snapshot`).reply(304)
}
