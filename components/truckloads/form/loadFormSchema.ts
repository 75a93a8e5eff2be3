import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'

import {
  binIdSchema,
  createNumberSchema,
  grainSchema,
  hiddenFieldSchema,
  moistureSchema,
  noteSchema,
  shortTextSchema,
} from '@/components/form/fieldSchemas'
import { LOAD_BUSHELS_RANGE, SCALE_WEIGHT_RANGE } from '@/domain/limits'
import { WEIGHT_FIELDS } from '@/domain/loadAmount'
import type { LoadDraft } from '@/domain/loadChanges'

import type { AmountMode, LoadFormValues } from './loadFormValues'

export type LoadFormApi = UseFormReturn<LoadFormValues, unknown, LoadDraft>

const weightSchema = createNumberSchema(SCALE_WEIGHT_RANGE)
const optionalTextSchema = shortTextSchema.transform((text) => text || null)

function createSchema(amountMode: AmountMode): z.ZodType<LoadDraft, LoadFormValues> {
  return z
    .object({
      direction: z.enum(['in', 'out']),
      binId: binIdSchema,
      grainType: grainSchema,
      amountMode: z.literal(amountMode),
      weightUnit: z.enum(['lb', 'kg']),
      bushels:
        amountMode === 'bushels' ? createNumberSchema(LOAD_BUSHELS_RANGE) : hiddenFieldSchema,
      gross: amountMode === 'grossAndTare' ? weightSchema : hiddenFieldSchema,
      tare: amountMode === 'grossAndTare' ? weightSchema : hiddenFieldSchema,
      net: amountMode === 'net' ? weightSchema : hiddenFieldSchema,
      moisturePct: moistureSchema,
      ticketNo: optionalTextSchema,
      counterparty: optionalTextSchema,
      note: noteSchema,
      occurredAt: z.string().nullable(),
      isIncludedInAdjustment: z.boolean().nullable(),
      overflowBinId: z.string().nullable(),
    })
    .refine(({ gross, tare }) => gross === null || tare === null || tare < gross, {
      path: ['tare'],
      message: 'Must be less than the gross',
    })
    .transform(({ amountMode: mode, weightUnit, bushels, gross, tare, net, ...fields }) => {
      const names = WEIGHT_FIELDS[weightUnit]
      const weights = { [names.gross]: gross, [names.tare]: tare, [names.net]: net }
      return { ...fields, amount: mode === 'bushels' ? { bushels } : weights }
    })
}

const SCHEMAS = {
  bushels: createSchema('bushels'),
  grossAndTare: createSchema('grossAndTare'),
  net: createSchema('net'),
}

export function getLoadSchema({
  amountMode,
}: LoadFormValues): z.ZodType<LoadDraft, LoadFormValues> {
  return SCHEMAS[amountMode]
}
