import vectors from '@/test-vectors/weight-to-bushels.json'
import { evaluateVector } from '@/testing/rules'

import { calculateBushels } from './loadAmount'

test.each(vectors)('$name', ({ input, expected }) => {
  expect(evaluateVector(() => ({ bushels: calculateBushels(input) }))).toMatchObject(expected)
})
