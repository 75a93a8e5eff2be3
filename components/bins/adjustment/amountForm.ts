import { z } from 'zod'

import { createNumberSchema, moistureSchema } from '@/components/form/fieldSchemas'
import { createSetMoistureChange, createSetStockChange } from '@/domain/adjustments'
import { roundHalfUp } from '@/domain/decimal'
import { STOCK_BUSHELS_RANGE } from '@/domain/limits'
import type { Change } from '@/domain/mutations/types'
import { hasExpectedStock, type AdjustmentCreate, type Stock } from '@/domain/stock'
import type { Bin } from '@/domain/types'
import { formatFieldValue } from '@/utils/formatNumber'

export const amountSchema = z
  .object({
    currentBu: createNumberSchema(STOCK_BUSHELS_RANGE),
    grainType: z.string().transform((name) => name || null),
    moisturePct: moistureSchema,
  })
  .refine((stock) => stock.currentBu === 0 || stock.grainType !== null, {
    path: ['grainType'],
    message: 'Choose a grain',
  })

/** The field shows one decimal of the four that are stored. */
function roundMoisture({ moisturePct = null }: Partial<Stock>): number | null {
  return moisturePct && roundHalfUp(moisturePct, 1)
}

/** What the user had changed in a failed adjustment. A stale amount must be entered again. */
function getEnteredStock(bin: Bin, adjustment: AdjustmentCreate): Partial<Stock> {
  const { moisturePct = bin.moisturePct } = adjustment
  if (adjustment.kind === 'setMoisture') return { moisturePct }
  const { currentBu, grainType, expectedGrainType } = adjustment
  return {
    currentBu: hasExpectedStock(bin, adjustment) ? currentBu : undefined,
    ...(grainType && grainType !== expectedGrainType && { grainType }),
    ...(currentBu > 0 && { moisturePct }),
  }
}

export function createAmountValues(
  bin: Bin,
  failedAdjustment: AdjustmentCreate | undefined,
): z.input<typeof amountSchema> {
  const stock = {
    ...bin,
    currentBu: bin.currentBu || undefined,
    ...(failedAdjustment && getEnteredStock(bin, failedAdjustment)),
  }
  return {
    currentBu: formatFieldValue(stock.currentBu),
    grainType: stock.grainType ?? '',
    moisturePct: formatFieldValue(roundMoisture(stock)),
  }
}

export function createAmountChange(id: string, bin: Bin, stock: Stock): Change {
  const moisturePct = stock.moisturePct === roundMoisture(bin) ? bin.moisturePct : stock.moisturePct
  // A moisture test alone is not a count of the bin, so earlier loads stay part of its amount.
  const keepsAmount = stock.currentBu === bin.currentBu && stock.grainType === bin.grainType
  if (keepsAmount && moisturePct !== null) return createSetMoistureChange(id, bin, moisturePct)
  return createSetStockChange(id, bin, { ...stock, moisturePct })
}
