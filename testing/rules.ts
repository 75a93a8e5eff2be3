import { applyMutation } from '@/domain/mutations/applyMutation'
import { tryRule } from '@/domain/rejection'

import { createMutation } from './factories'

export function applyChanges(state, ...changes) {
  return changes.map(createMutation).reduce(applyMutation, state)
}

export function getRejection(state, ...changes) {
  return tryRule(() => applyChanges(state, ...changes)).rejection
}

/** Returns the rule's value, or its rejection in the shape of a test vector's `expected`. */
export function evaluateVector(rule) {
  const { value, rejection } = tryRule(rule)
  return rejection ? { ...rejection, error: rejection.reason } : value
}
