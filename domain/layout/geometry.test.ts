import fc from 'fast-check'

import { createElement, createYard } from '@/testing/factories'

import { isInsideYard, snapToYard } from './geometry'
import { areOverlapping } from './overlap'

const yard = createYard()
const createShed = (overrides) =>
  createElement({ kind: 'shed', width: 20, height: 4, ...overrides })

describe('snapToYard', () => {
  test('rounds to the nearest half metre', () => {
    expect(snapToYard({ x: 30.3, y: 40.2 }, createElement(), yard)).toEqual({ x: 30.5, y: 40 })
  })

  test('uses the rotated outline at the boundary', () => {
    expect(snapToYard({ x: -5, y: 500 }, createShed({ rotation: 90 }), yard)).toEqual({
      x: 2,
      y: 110,
    })
  })

  test('centres a shape that is longer than the yard', () => {
    expect(snapToYard({ x: 0, y: 10 }, createShed({ width: 200 }), yard)).toEqual({ x: 60, y: 10 })
  })

  test('puts any shape that fits inside the yard', () => {
    const coordinate = fc.double({ min: -500, max: 500, noNaN: true })
    const side = fc.double({ min: 0.1, max: 80, noNaN: true })
    const rotation = fc.integer({ min: 0, max: 359 })
    const shapes = fc.record({ x: coordinate, y: coordinate, width: side, height: side, rotation })

    const property = fc.property(shapes.map(createShed), (shed) => {
      expect(isInsideYard({ ...shed, ...snapToYard(shed, shed, yard) }, yard)).toBe(true)
    })

    fc.assert(property, { seed: 1 })
  })
})

describe('areOverlapping', () => {
  test.each([
    ['circles that intersect', createElement(), createElement({ x: 29 }), true],
    [
      'circles whose bounding boxes intersect',
      createElement(),
      createElement({ x: 27, y: 27 }),
      false,
    ],
    ['a circle on the side of a rectangle', createShed(), createElement({ y: 26 }), true],
    ['rectangles that share an edge', createShed(), createShed({ y: 24 }), false],
    ['crossing rectangles', createShed(), createShed({ y: 28, rotation: 90 }), true],
    [
      'parallel diagonal rectangles',
      createShed({ rotation: 45 }),
      createShed({ x: 27, rotation: 45 }),
      false,
    ],
  ])('decides for %s', (_name, first, second, expected) => {
    expect(areOverlapping(first, second)).toBe(expected)
  })
})
