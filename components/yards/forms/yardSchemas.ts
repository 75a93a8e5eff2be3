import { z } from 'zod'

import { createNumberSchema, nameSchema, shortTextSchema } from '@/components/form/fieldSchemas'
import { getRequiredYardSize } from '@/domain/layout/elements'
import { isInsideYard, snapToYard, type YardSize } from '@/domain/layout/geometry'
import { MIN_ELEMENT_SIDE_M } from '@/domain/layout/resize'
import type { NumberRange } from '@/domain/limits'
import type { LayoutElement, Yard } from '@/domain/types'
import { formatNumber } from '@/utils/formatNumber'

const YARD_SIDE_RANGE: NumberRange = { min: 20, max: 1000, decimalCount: 2 }
const ELEMENT_SIDE_RANGE: NumberRange = { min: MIN_ELEMENT_SIDE_M, max: 1000, decimalCount: 2 }

type FormSchema<Values, FieldName extends string> = z.ZodType<Values, Record<FieldName, string>>
type YardValues = YardSize & { name: string }

function createYardSideSchema(requiredLength: number): z.ZodType<number, string> {
  return createNumberSchema(YARD_SIDE_RANGE).refine(
    (length) => length >= requiredLength,
    `Something on the map would be left outside. Use ${formatNumber(requiredLength)} m or more, or move it first.`,
  )
}

export function createYardSchema(
  elements: LayoutElement[],
): FormSchema<YardValues, keyof YardValues> {
  const { canvasWidth, canvasHeight } = getRequiredYardSize(elements)
  return z.object({
    name: nameSchema,
    canvasWidth: createYardSideSchema(canvasWidth),
    canvasHeight: createYardSideSchema(canvasHeight),
  })
}

/** Outputs the edited element, moved as far as its new size needs to stay inside the yard. */
export function createElementSchema(
  element: LayoutElement,
  yard: Yard,
): FormSchema<LayoutElement, 'text' | 'width' | 'height'> {
  return z
    .object({
      text: element.kind === 'label' ? shortTextSchema.min(1, 'Enter some text') : shortTextSchema,
      width: createNumberSchema(ELEMENT_SIDE_RANGE),
      height: createNumberSchema(ELEMENT_SIDE_RANGE),
    })
    .transform(({ text, width, height }, context) => {
      const resized = { ...element, text: text || null, width, height }
      const edited = { ...resized, ...snapToYard(resized, resized, yard) }
      if (!isInsideYard(edited, yard)) {
        const isHeightAtFault = height - element.height > width - element.width
        context.addIssue({
          code: 'custom',
          path: [isHeightAtFault ? 'height' : 'width'],
          message: `Too big for this yard, which is ${formatNumber(yard.canvasWidth)} by ${formatNumber(yard.canvasHeight)} m`,
        })
      }
      return edited
    })
}
