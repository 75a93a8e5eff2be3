import { z } from 'zod'

import {
  createNumberSchema,
  createOptionalNumberSchema,
  nameSchema,
} from '@/components/form/fieldSchemas'
import { MOISTURE_RANGE, TEST_WEIGHT_RANGE } from '@/domain/limits'
import { formatFieldValue } from '@/utils/formatNumber'

export const grainTypeSchema = z.object({
  name: nameSchema,
  defaultTestWeight: createNumberSchema(TEST_WEIGHT_RANGE),
  dryLimitPct: createOptionalNumberSchema({ ...MOISTURE_RANGE, decimalCount: 1 }),
})

export type GrainTypeFields = z.output<typeof grainTypeSchema>

export function createGrainTypeValues(fields?: GrainTypeFields): z.input<typeof grainTypeSchema> {
  return {
    name: fields?.name ?? '',
    defaultTestWeight: formatFieldValue(fields?.defaultTestWeight),
    dryLimitPct: formatFieldValue(fields?.dryLimitPct),
  }
}
