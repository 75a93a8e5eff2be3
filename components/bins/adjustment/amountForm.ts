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

/** An empty bin starts with an empty field, unless the user had typed its 0. */
export function createAmountValues(
  stock: Partial<Stock>,
  wasTyped: boolean,
): z.input<typeof amountSchema> {
  return {
    currentBu: stock.currentBu || wasTyped ? formatFieldValue(stock.currentBu) : '',
    grainType: stock.grainType ?? '',
    moisturePct: formatFieldValue(stock.moisturePct && roundHalfUp(stock.moisturePct, 1)),
  }
}

/** `expectedBu` is the book amount that the form opened with. */
export function createAmountChange(id: string, bin: Bin, expectedBu: number, stock: Stock): Change {
  // The field shows one decimal of the four that are stored.
  const keepsMoisture =
    bin.moisturePct !== null && stock.moisturePct === roundHalfUp(bin.moisturePct, 1)
  if (keepsMoisture)
    return createSetStockChange(id, bin, { ...stock, moisturePct: bin.moisturePct })

  // A moisture test alone is not a count of the bin, so earlier loads stay part of its amount.
  const keepsAmount = stock.currentBu === expectedBu && stock.grainType === bin.grainType
  if (keepsAmount && stock.moisturePct !== null) {
    return createSetMoistureChange(id, bin, stock.moisturePct)
  }
  return createSetStockChange(id, bin, stock)
}
