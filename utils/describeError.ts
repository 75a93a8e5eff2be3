import { YardFullError } from '@/domain/layout/placement'
import { RejectionError, type Rejection, type RejectionReason } from '@/domain/rejection'

import { ConnectionError, StorageError } from './errors'
import { formatBushels, formatNumber } from './formatNumber'
import { formatCount } from './formatText'

export type ErrorText = { title: string; message: string }
type TitleAndMessage = [title: string, message: string]

const UNEXPECTED: TitleAndMessage = ['Something went wrong', 'Nothing was lost. Try again.']

const LIMIT_NOUNS = {
  yards: 'yards',
  bins: 'bins',
  layoutElements: 'things on its maps',
  grainTypes: 'grain types',
}

const TEXT_BY_FIELD: Record<string, TitleAndMessage> = {
  email: ['Invalid email', 'Check the address and try again.'],
  bushels: ['That is less than 0.1 bu', 'Check the weights.'],
  targetMoisturePct: [
    "It can't be dried to that",
    'The bin needs a moisture that is above the dried one.',
  ],
}

const TEXT_BY_REASON: Record<
  RejectionReason,
  TitleAndMessage | ((rejection: Rejection) => TitleAndMessage)
> = {
  // Stock
  overCapacity: ({ overflowBu = 0 }) => [
    `${formatBushels(overflowBu)} over capacity`,
    "The bin can't hold that much.",
  ],
  insufficientStock: ({ shortfallBu = 0, conflictingLoadId }) => [
    `${formatBushels(shortfallBu)} more than the bin holds`,
    conflictingLoadId
      ? 'A later load took this grain out. Void or correct that load first.'
      : "Check the bushels, or fix the bin's amount.",
  ],
  grainMismatch: ({ binGrainType, conflictingLoadId }) => [
    "Grain doesn't match",
    conflictingLoadId
      ? 'A later load put another grain in this bin. Void that load first.'
      : describeBinGrain(binGrainType),
  ],
  stockChanged: ["The bin's amount has changed", 'Check what was logged since, then confirm.'],
  predatesAdjustment: [
    'Was this already counted?',
    "The bin's amount was set after the time of this load.",
  ],
  binEmpty: ['The bin is empty', 'Set an amount before its moisture.'],
  loadVoided: ({ conflictingLoadId }) =>
    conflictingLoadId
      ? ['Someone corrected this load first', 'Open the corrected load to void or change it.']
      : ['This load is already voided', 'Someone voided it first.'],
  transferNotCorrectable: ["A move can't be corrected", 'Void it and move the grain again.'],

  // Yards, bins and grain types
  binNotEmpty: [
    'This bin still holds grain',
    'Load it out, move it, or open the bin and choose Mark empty.',
  ],
  yardNotEmpty: [
    'This yard still holds grain',
    'Load out its bins, or open each one and choose Mark empty.',
  ],
  elementHasBin: ['This bin is already set up', 'Someone else set it up first.'],
  duplicateId: ['Already saved', 'It reached the farm earlier, so it was not added again.'],
  duplicateName: [
    'This farm already has that grain',
    'Pick it from the list, or use another name.',
  ],
  unknownGrain: ['That grain type was deleted', 'Pick another grain, or add it again.'],
  grainInUse: ['This grain is in use', "A bin or a past load has it, so it can't be deleted."],
  limitExceeded: ({ limit = 0, limitName = 'layoutElements' }) => [
    'This farm is at its limit',
    `A farm can have ${formatNumber(limit)} ${LIMIT_NOUNS[limitName]}. Delete one to add another.`,
  ],
  deleted: ['This was deleted', 'Someone on the farm deleted it.'],
  notFound: ['No longer available', 'It was deleted, or you were removed from the farm.'],

  // Accounts and members
  codeExpired: ['The code has expired or is wrong', 'Check it, or send a new code.'],
  unauthenticated: ['Your sign-in has expired', 'Sign in again. Unsent work is kept.'],
  roleForbidden: ["You can't make this change", "Ask the farm's owner about your role."],
  alreadyMember: ['Already a member', 'That person is on this farm.'],
  alreadyInvited: ['Already invited', 'Revoke the open invitation to send a new one.'],
  selfInvitation: ["You can't invite yourself", "Enter a crew member's email."],
  ownerImmutable: ['The owner stays the owner', "An owner can't leave or take another role."],
  invitationExpired: ['This invitation has expired', "Ask the farm's owner for a new one."],
  invitationRevoked: [
    'This invitation was withdrawn',
    "Ask the farm's owner if you still need it.",
  ],
  invitationAnswered: ['This invitation was already answered', 'The owner can send a new one.'],
  invitationWrongAccount: [
    'This invitation is for another email',
    'Sign in with the address that it was sent to.',
  ],

  // Subscriptions
  subscriptionRequired: ['Binstead Pro is needed', "You or the farm's owner can subscribe."],
  farmLimitReached: ['The free plan has one farm', 'Subscribe to add more.'],
  farmReadOnly: [
    'This farm is read-only',
    "The owner's subscription has ended, and the free plan edits one farm.",
  ],
  invalidReceipt: ["The store didn't confirm this purchase", 'Check it in your store account.'],
  accountMismatch: [
    'This purchase belongs to another account',
    'Sign in with the email that you subscribed with.',
  ],
  storeUnavailable: ["We couldn't confirm your purchase", "Try again. You won't be charged twice."],

  // Requests
  invalidField: ({ field = '' }) =>
    TEXT_BY_FIELD[field] ?? ["A value wasn't accepted", 'Check what you entered and try again.'],
  rateLimited: ({ retryAfterSeconds = 60 }) => [
    'Too many tries',
    `Try again in ${formatDelay(retryAfterSeconds)}.`,
  ],
  requestTooLarge: ['That is too much to send', 'Shorten it and try again.'],
  mailUnavailable: ["We couldn't send the email", 'Try again in a minute.'],
  databaseUnavailable: ['Binstead is down for a moment', 'Nothing was lost. Try again shortly.'],
  internalError: UNEXPECTED,
  malformedRequest: UNEXPECTED,
  methodNotAllowed: UNEXPECTED,
}

function describeBinGrain(grainName: string | undefined): string {
  return grainName ? `The bin holds ${grainName}, and grains can't be mixed.` : 'The bin is empty.'
}

function formatDelay(seconds: number): string {
  const minutes = Math.ceil(seconds / 60)
  return minutes > 90
    ? formatCount(Math.ceil(minutes / 60), 'hour')
    : formatCount(minutes, 'minute')
}

export function describeRejection(rejection: Rejection): ErrorText {
  // A newer server can send a reason that this version does not know.
  const text = TEXT_BY_REASON[rejection.reason] ?? UNEXPECTED
  const [title, message] = typeof text === 'function' ? text(rejection) : text
  return { title, message }
}

/** Puts any error in the user's words. */
export function describeError(error: unknown): ErrorText {
  if (error instanceof RejectionError) return describeRejection(error.rejection)
  if (error instanceof ConnectionError) {
    return { title: 'No connection', message: 'This needs a signal. Try again when you have one.' }
  }
  if (error instanceof YardFullError) {
    return { title: 'No room left in this yard', message: 'Make it bigger in Yard settings.' }
  }
  if (error instanceof StorageError) {
    return { title: "Couldn't save on this phone", message: 'Free up some space and try again.' }
  }
  const [title, message] = UNEXPECTED
  return { title, message }
}
