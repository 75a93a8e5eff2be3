import { AxiosError } from 'axios'

import {
  createBin,
  createLoad,
  createPermissions,
  createSnapshot,
  createUser,
  FARM_ID,
} from './factories'
import { createErrorReply, createReply, mockApi } from './mockApi'

export const FIRST_USER = createUser()
export const SECOND_USER = createUser({
  id: 'user-2',
  email: 'dana@example.com',
  displayName: 'Dana',
})

// An interceptor takes the request and a function that runs the server's handler.

export function deliverRequest(request, handleRequest) {
  return handleRequest()
}

export function dropRequest(request) {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request)
}

export function dropResponse(request, handleRequest) {
  handleRequest()
  throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, request)
}

/** Answers every write with `reply`, and delivers the reads. */
export function createWriteInterceptor(reply) {
  return (request, handleRequest) => (request.method === 'get' ? handleRequest() : reply)
}

/** Sums in integer tenths, independently of the app's arithmetic. */
export function sumLoads(loads) {
  const getTenths = ({ direction, bushels }) =>
    Math.round(bushels * (direction === 'in' ? 10 : -10))
  return (
    loads
      .filter((load) => load.status !== 'voided')
      .reduce((total, load) => total + getTenths(load), 0) / 10
  )
}

/** One farm with one 10,000 bu bin, behind `mockApi`, with the API's keys, revisions and roles. */
export class FakeServer {
  loads = []
  revision = 1
  recentEntryCount = 100
  roleByUserId = { [FIRST_USER.id]: 'editor', [SECOND_USER.id]: 'editor' }
  userByToken = new Map()
  replyByKey = new Map()
  interceptor = deliverRequest

  constructor() {
    mockApi.onAny().reply((request) => this.interceptor(request, () => this.handleRequest(request)))
  }

  /** Saves a load as another device would. */
  addLoad(fields) {
    this.loads.push(createLoad(fields))
    this.revision += 1
  }

  handleRequest({ method, url, headers, data }) {
    const body = data && JSON.parse(data)
    if (url === '/auth/verify') return this.createSession(body.email)
    const user = this.userByToken.get(headers.Authorization?.replace('Bearer ', ''))
    if (!user) return createErrorReply(401, 'unauthenticated')
    if (url === '/auth/sign-out' || method === 'delete') return [204]
    if (method === 'get') return this.handleRead(user, url, headers['If-None-Match'])
    return this.handleWrite(user, url, body, headers['Idempotency-Key'])
  }

  createSession(email) {
    const user = [FIRST_USER, SECOND_USER].find((candidate) => candidate.email === email)
    const token = `token-${mockApi.history.length}`
    this.userByToken.set(token, user)
    return createReply({ token, user })
  }

  handleRead(user, url, cachedEtag) {
    if (url === '/me') return createReply(user)
    if (url === '/tutorials') return createReply([])
    const role = this.roleByUserId[user.id]
    const version = { revision: this.revision, permissions: createPermissions({ role }) }
    if (url === '/farms') return createReply(role ? [{ id: FARM_ID, ...version }] : [])
    if (!role) return createErrorReply(404, 'notFound')

    const etag = `"${this.revision}-${role}"`
    if (etag === cachedEtag) return [304]
    const bins = [createBin({ currentBu: sumLoads(this.loads) })]
    const recentEntries = this.loads.toReversed().slice(0, this.recentEntryCount)
    return createReply(createSnapshot({ ...version, bins, recentEntries }), { etag })
  }

  handleWrite(user, url, body, key) {
    if (this.replyByKey.has(key)) return this.replyByKey.get(key)
    const role = this.roleByUserId[user.id]
    if (!role) return createErrorReply(404, 'notFound')
    if (role === 'viewer') return createErrorReply(403, 'roleForbidden')

    const [, , resourceId, action] = url.split('/')
    const errorReply = action === 'void' ? this.voidLoad(resourceId) : this.saveLoad(user, body)
    if (errorReply) return errorReply
    this.replyByKey.set(key, createReply({}, { 'farm-revision': String(this.revision) }))
    return this.replyByKey.get(key)
  }

  saveLoad(user, body) {
    if (this.loads.some((load) => load.id === body.id)) return createErrorReply(409, 'duplicateId')
    const overflowBu = sumLoads([...this.loads, body]) - createBin().capacityBu
    if (overflowBu > 0) return createErrorReply(409, 'overCapacity', { overflowBu })
    this.addLoad({ ...body, loggedBy: user.id })
  }

  voidLoad(loadId) {
    const load = this.loads.find(({ id }) => id === loadId)
    if (!load) return createErrorReply(404, 'notFound')
    load.status = 'voided'
    this.revision += 1
  }
}
