import type { Schemas } from './types'

export type Rejection = Schemas['ErrorBody']
export type RejectionReason = Rejection['reason']

/** A refusal by the server or by a local rule. Both have the API's error shape. */
export class RejectionError extends Error {
  readonly rejection: Rejection

  constructor(rejection: Rejection) {
    super(rejection.message)
    this.rejection = rejection
  }
}

export function throwRejection(
  reason: RejectionReason,
  message: string,
  details: Omit<Rejection, 'reason' | 'message'> = {},
): never {
  throw new RejectionError({ reason, message, ...details })
}

export function hasReason(error: unknown, reason: RejectionReason): error is RejectionError {
  return error instanceof RejectionError && error.rejection.reason === reason
}

export type RuleResult<Value> =
  { value: Value; rejection?: undefined } | { value?: undefined; rejection: Rejection }

/** Returns a rule's rejection instead of throwing it. */
export function tryRule<Value>(rule: () => Value): RuleResult<Value> {
  try {
    return { value: rule() }
  } catch (error) {
    if (error instanceof RejectionError) return { rejection: error.rejection }
    throw error
  }
}
