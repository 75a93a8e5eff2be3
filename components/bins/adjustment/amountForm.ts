import { z } from 'zod'

import { createNumberSchema, moistureSchema } from '@/components/form/fieldSchemas'
import { createSetMoistureChange, createSetStockChange } from '@/domain/adjustments'
import { roundHalfUp } from '@/domain/decimal'
import { STOCK_BUSHELS_RANGE } from '@/domain/limits'
import type { Change } from '@/domain/mutations/types'
import type { Stock } from '@/domain/stock'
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

/** An empty bin starts with an empty field, unless the user had typed its 0. */
export function createAmountValues(
  stock: Partial<Stock>,
  wasTyped: boolean,
): z.input<typeof amountSchema> {
  return {
    currentBu: stock.currentBu || wasTyped ? formatFieldValue(stock.currentBu) : '',
    grainType: stock.grainType ?? '',
    moisturePct: formatFieldValue(roundMoisture(stock)),
  }
}

/** `knownStock` is the book as the user saw it. Other members can have changed `bin` since. */
export function createAmountChange(id: string, bin: Bin, knownStock: Stock, stock: Stock): Change {
  const isSameGrain = stock.grainType === bin.grainType
  const keepsAmount = isSameGrain && stock.currentBu === knownStock.currentBu
  const keepsMoisture = isSameGrain && stock.moisturePct === roundMoisture(knownStock)
  const restoresAmount = keepsMoisture && stock.currentBu !== bin.currentBu
  const moisturePct = keepsMoisture ? bin.moisturePct : stock.moisturePct

  // A moisture test alone is not a count of the bin, so earlier loads stay part of its amount.
  if (keepsAmount && !restoresAmount && moisturePct !== null) {
    return createSetMoistureChange(id, bin, moisturePct)
  }
  return createSetStockChange(id, bin, { ...stock, moisturePct })
}
