import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'

import {
  createNumberSchema,
  createOptionalNumberSchema,
  hiddenFieldSchema,
  nameSchema,
} from '@/components/form/fieldSchemas'
import type { BinSetup } from '@/domain/binSetup'
import { calculateCapacity, type Dimension } from '@/domain/capacity'
import { CAPACITY_RANGE, DIMENSION_RANGES } from '@/domain/limits'
import { tryRule } from '@/domain/rejection'
import type { LengthUnit } from '@/domain/types'
import { convertLength } from '@/domain/units'
import { formatFieldValue } from '@/utils/formatNumber'
import { parseNumber } from '@/utils/parseNumber'

const DIMENSIONS: Dimension[] = ['diameter', 'length', 'width', 'eaveHeight', 'coneHeight']

type Choices = Pick<BinSetup, 'shape' | 'unit'>

export type BinSetupValues = Choices & Record<Exclude<keyof BinSetup, keyof Choices>, string>
export type BinSetupFormApi = UseFormReturn<BinSetupValues, unknown, BinSetup>

export function createBinSetupValues(
  setup: Pick<BinSetup, 'name' | keyof Choices> & Partial<BinSetup>,
): BinSetupValues {
  return {
    name: setup.name,
    shape: setup.shape,
    unit: setup.unit,
    diameter: formatFieldValue(setup.diameter),
    length: formatFieldValue(setup.length),
    width: formatFieldValue(setup.width),
    eaveHeight: formatFieldValue(setup.eaveHeight),
    coneHeight: formatFieldValue(setup.coneHeight),
    ratedCapacityBu: formatFieldValue(setup.ratedCapacityBu),
  }
}

export function createBinSetupSchema({
  shape,
  unit,
}: Choices): z.ZodType<BinSetup, BinSetupValues> {
  const dimensionSchema = createNumberSchema(DIMENSION_RANGES[unit])
  const isRound = shape !== 'rectFlat'
  return z
    .object({
      name: nameSchema,
      shape: z.literal(shape),
      unit: z.literal(unit),
      diameter: isRound ? dimensionSchema : hiddenFieldSchema,
      length: isRound ? hiddenFieldSchema : dimensionSchema,
      width: isRound ? hiddenFieldSchema : dimensionSchema,
      eaveHeight: dimensionSchema,
      coneHeight: shape === 'roundHopper' ? dimensionSchema : hiddenFieldSchema,
      ratedCapacityBu: createOptionalNumberSchema(CAPACITY_RANGE),
    })
    .refine((setup) => tryRule(() => calculateCapacity(setup)).rejection?.field !== 'capacityBu', {
      path: ['eaveHeight'],
      message: 'A bin this small holds less than 1 bu',
    })
}

/** The level-full capacity of the dimensions typed so far, if they are complete. */
export function previewCapacity(values: BinSetupValues): number | undefined {
  return tryRule(() =>
    calculateCapacity({
      shape: values.shape,
      unit: values.unit,
      diameter: parseNumber(values.diameter),
      length: parseNumber(values.length),
      width: parseNumber(values.width),
      eaveHeight: parseNumber(values.eaveHeight),
      coneHeight: parseNumber(values.coneHeight),
    }),
  ).value
}

export function convertDimensions(form: BinSetupFormApi, unit: LengthUnit): void {
  const values = form.getValues()
  for (const name of DIMENSIONS) {
    const length = parseNumber(values[name])
    if (length)
      form.setValue(name, formatFieldValue(convertLength(length, values.unit, unit).toNumber()))
  }
}
