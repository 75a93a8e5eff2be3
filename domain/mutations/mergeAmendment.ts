import type { Mutation, MutationOf } from './types'

export type Amendment = MutationOf<'voidLoad' | 'correctLoad'>

export function isAmendment(mutation: Mutation): mutation is Amendment {
  return mutation.type === 'voidLoad' || mutation.type === 'correctLoad'
}

/** What the user meant by a load that the server rejected and that they had already amended. */
export function mergeAmendment(rejected: Mutation, amendment: Amendment): Mutation | null {
  if (rejected.type === 'correctLoad') return { ...amendment, load: rejected.load }
  if (rejected.type !== 'createLoad' || amendment.type === 'voidLoad') return null

  const { direction, grainType, occurredAt, moisturePct, ticketNo, note, counterparty } =
    rejected.body
  const details = { direction, grainType, occurredAt, moisturePct, ticketNo, note, counterparty }
  const isAnsweredAgain = typeof amendment.body.isIncludedInAdjustment === 'boolean'
  const { isIncludedInAdjustment, answeredSetStockTimes } = isAnsweredAgain
    ? amendment.body
    : rejected.body
  return {
    ...rejected,
    id: amendment.id,
    body: { ...details, ...amendment.body, isIncludedInAdjustment, answeredSetStockTimes },
  }
}
