import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'

import { binIdSchema, createNumberSchema, moistureSchema } from '@/components/form/fieldSchemas'
import { LOAD_BUSHELS_RANGE } from '@/domain/limits'
import type { Schemas } from '@/domain/types'
import { formatFieldValue } from '@/utils/formatNumber'

export const transferSchema = z.object({
  destinationBinId: binIdSchema,
  bushels: createNumberSchema(LOAD_BUSHELS_RANGE),
  targetMoisturePct: moistureSchema,
  /** Null stands for the moment of saving. */
  occurredAt: z.string().nullable(),
  isIncludedInAdjustment: z.boolean().nullable(),
})

export type TransferValues = z.input<typeof transferSchema>
export type TransferFields = z.output<typeof transferSchema>
export type TransferFormApi = UseFormReturn<TransferValues, unknown, TransferFields>

export function createTransferValues(transfer?: Schemas['TransferCreate']): TransferValues {
  return {
    destinationBinId: transfer?.destinationBinId ?? '',
    bushels: formatFieldValue(transfer?.bushels),
    targetMoisturePct: formatFieldValue(transfer?.targetMoisturePct),
    occurredAt: transfer?.occurredAt ?? null,
    isIncludedInAdjustment: null,
  }
}
