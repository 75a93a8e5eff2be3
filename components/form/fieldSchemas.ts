import { z } from 'zod'

import { roundHalfUp } from '@/domain/decimal'
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MOISTURE_RANGE, type NumberRange } from '@/domain/limits'
import { formatNumber } from '@/utils/formatNumber'
import { formatCount } from '@/utils/formatText'
import { parseNumber } from '@/utils/parseNumber'

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`)
}

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH)
export const nameSchema = shortTextSchema.min(1, 'Enter a name')
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH)
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, 'Invalid email. It should look like name@example.com')

function findRangeError(value: number, { min, max, decimalCount }: NumberRange): string | null {
  if (value <= 0 && min > 0 && min < 1) return 'Must be more than 0'
  if (value < min) return `Must be at least ${formatNumber(min, decimalCount)}`
  if (value > max) return `Must be ${formatNumber(max, decimalCount)} or less`
  if (roundHalfUp(value, decimalCount) === value) return null
  if (decimalCount === 0) return 'Use a whole number'
  return `Use at most ${formatCount(decimalCount, 'decimal')}`
}

function readNumber(text: string, range: NumberRange, context: z.RefinementCtx): number {
  const value = parseNumber(text)
  if (value === null) {
    context.addIssue(text.trim() === '' ? 'Enter a number' : "That doesn't read as a number")
    return z.NEVER
  }
  const rangeError = findRangeError(value, range)
  if (rangeError) context.addIssue(rangeError)
  return value
}

export function createNumberSchema(range: NumberRange): z.ZodType<number, string> {
  return z.string().transform((text, context) => readNumber(text, range, context))
}

/** Reads an empty field as null. */
export function createOptionalNumberSchema(range: NumberRange): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text, context) => (text.trim() === '' ? null : readNumber(text, range, context)))
}

export const moistureSchema = createOptionalNumberSchema(MOISTURE_RANGE)
export const grainSchema = z.string().min(1, 'Choose a grain')
export const binIdSchema = z.string().min(1, 'Choose a bin')

/** A field that the form's other choices hide. Its text is kept but not read. */
export const hiddenFieldSchema = z.string().transform(() => null)
