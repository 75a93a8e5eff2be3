import axios, { isAxiosError, type AxiosResponse } from 'axios'

import { RejectionError, type Rejection } from '@/domain/rejection'
import { ConnectionError } from '@/utils/errors'

const TIMEOUT_MS = 15_000

type Credentials = { token: string; onExpired: () => void }

let credentials: Credentials | null = null

export class HttpRejectionError extends RejectionError {
  readonly status: number

  constructor(rejection: Rejection, status: number) {
    super(rejection)
    this.status = status
  }
}

/** Rejects with `HttpRejectionError` when the API refuses, and with `ConnectionError` otherwise. */
export const apiClient = axios.create({ timeout: TIMEOUT_MS })

export function setApiUrl(apiUrl: string): void {
  apiClient.defaults.baseURL = apiUrl
}

export function setCredentials(newCredentials: Credentials | null): void {
  credentials = newCredentials
}

function getAuthorizationHeader(): string | undefined {
  return credentials ? `Bearer ${credentials.token}` : undefined
}

function isRejection(body: unknown): body is Rejection {
  return typeof body === 'object' && body !== null && 'reason' in body && 'message' in body
}

// A captive portal answers any request with its own page and status 200.
function rejectForeignResponse(response: AxiosResponse): AxiosResponse {
  const contentType = String(response.headers['content-type'])
  if (response.status === 200 && !/^(application\/json|text\/csv)/.test(contentType)) {
    throw new ConnectionError(`Content-Type ${contentType} is not one of the API's`)
  }
  return response
}

function throwApiError(error: unknown): never {
  if (!isAxiosError<unknown>(error)) throw error
  const { message, response } = error
  if (!response) throw new ConnectionError(message)
  const { status, data: body } = response
  // The 500 of a crashed server process has no API error body.
  if (status === 500) throw new HttpRejectionError({ reason: 'internalError', message }, status)
  if (!isRejection(body)) throw new ConnectionError(message)

  const usedCurrentToken = error.config?.headers.Authorization === getAuthorizationHeader()
  if (body.reason === 'unauthenticated' && usedCurrentToken) credentials?.onExpired()
  throw new HttpRejectionError(body, status)
}

// Synchronous, so a request keeps the token of the user who made it.
apiClient.interceptors.request.use(
  (config) => {
    config.headers.Authorization = getAuthorizationHeader()
    return config
  },
  null,
  { synchronous: true },
)
apiClient.interceptors.response.use(rejectForeignResponse, throwApiError)
