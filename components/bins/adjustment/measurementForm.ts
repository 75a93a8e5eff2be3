import { z } from 'zod'

import { createNumberSchema, grainSchema, hiddenFieldSchema } from '@/components/form/fieldSchemas'
import { createSetStockChange } from '@/domain/adjustments'
import { sumDecimals } from '@/domain/decimal'
import { DIMENSION_RANGES } from '@/domain/limits'
import { calculateMeasuredBushels, type GrainSurface, type Measurement } from '@/domain/measurement'
import type { Change } from '@/domain/mutations/types'
import type { Bin } from '@/domain/types'

export type MeasurementValues = {
  headspace: string
  surface: GrainSurface
  surfaceConeHeight: string
  grainType: string
}

export type GrainMeasurement = Measurement & { grainType: string }

export function createMeasurementSchema(
  bin: Bin,
  { surface }: MeasurementValues,
): z.ZodType<GrainMeasurement, MeasurementValues> {
  const range = DIMENSION_RANGES[bin.unit]
  const binDepth = sumDecimals([bin.eaveHeight, bin.coneHeight ?? 0])
  return z.object({
    headspace: createNumberSchema({ ...range, min: 0, max: binDepth }),
    surface: z.literal(surface),
    surfaceConeHeight: surface === 'level' ? hiddenFieldSchema : createNumberSchema(range),
    grainType: grainSchema,
  })
}

export function createMeasurementChange(
  id: string,
  bin: Bin,
  measurement: GrainMeasurement,
): Change {
  return createSetStockChange(id, bin, {
    currentBu: calculateMeasuredBushels(bin, measurement),
    grainType: bin.grainType ?? measurement.grainType,
    moisturePct: bin.moisturePct,
  })
}
