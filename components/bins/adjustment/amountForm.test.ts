import { createBin } from '@/testing/factories'

import { createAmountChange } from './amountForm'

const KNOWN_STOCK = { currentBu: 5000, grainType: 'wheat', moisturePct: 14 }

function createBody(bin, typedValues) {
  return createAmountChange('entry-1', bin, KNOWN_STOCK, { ...KNOWN_STOCK, ...typedValues }).body
}

test('a repeated moisture reading does not set the amount', () => {
  expect(createBody(createBin(KNOWN_STOCK), {})).toMatchObject({ kind: 'setMoisture' })
})

describe("after another member's load", () => {
  const bin = createBin({ currentBu: 6000, moisturePct: 15 })

  test('a new moisture keeps that load', () => {
    expect(createBody(bin, { moisturePct: 15 })).toMatchObject({ kind: 'setMoisture' })
  })

  test.each([5000, 5500])('an amount of %i is set with the blended moisture', (currentBu) => {
    expect(createBody(bin, { currentBu })).toMatchObject({
      kind: 'setStock',
      currentBu,
      moisturePct: 15,
    })
  })
})
