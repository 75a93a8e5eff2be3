import { zodResolver } from '@hookform/resolvers/zod'
import type { FieldValues, Resolver } from 'react-hook-form'
import type { z } from 'zod'

/** A resolver for a form whose rules depend on its own choices, such as a bin's shape. */
export function createResolver<Input extends FieldValues, Output>(
  createSchema: (values: Input) => z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, context, options) => zodResolver(createSchema(values))(values, context, options)
}

/** Options for `setValue` that make it count as the user's own edit. */
export const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true }
