import vectors from '@/test-vectors/drying-shrink.json'
import { evaluateVector } from '@/testing/rules'

import { calculateDriedBushels } from './shrink'

test.each(vectors)('$name', ({ input, expected }) => {
  expect(evaluateVector(() => ({ bushels: calculateDriedBushels(input) }))).toMatchObject(expected)
})
