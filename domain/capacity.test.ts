import vectors from '@/test-vectors/capacity.json'
import { evaluateVector } from '@/testing/rules'

import { calculateCapacity } from './capacity'

test.each(vectors)('$name', ({ input, expected }) => {
  expect(evaluateVector(() => ({ capacityBu: calculateCapacity(input) }))).toMatchObject(expected)
})
