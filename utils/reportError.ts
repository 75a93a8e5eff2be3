import { captureException } from '@sentry/react-native'

import { RejectionError } from '@/domain/rejection'

import { ConnectionError } from './errors'

/** Rejections and lost connections are normal use, so they are not crash reports. */
export function reportUnexpectedError(error: unknown): void {
  if (error instanceof RejectionError || error instanceof ConnectionError) return
  captureException(error)
}
