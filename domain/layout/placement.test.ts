import fc from 'fast-check'

import { createElement, createYard } from '@/testing/factories'

import { getDefaultShape } from './elements'
import { isInsideYard } from './geometry'
import { areOverlapping } from './overlap'
import { findAdjacentPosition, findFreePosition, findPositionAfterResize } from './placement'

const yard = createYard()
const footprint = { kind: 'roundBin', width: 9.14, height: 9.14 }

describe('findFreePosition', () => {
  test('starts an empty yard at its centre', () => {
    expect(findFreePosition(yard, [], footprint)).toEqual({ x: 60, y: 60 })
  })

  test('continues the row of the last bin', () => {
    const elements = [createElement(), createElement({ kind: 'shed', x: 90, y: 90 })]

    expect(findFreePosition(yard, elements, footprint)).toEqual({ x: 30.5, y: 20 })
  })

  test("ignores another yard's element at the preferred point", () => {
    const elements = [createElement({ yardId: 'yard-2' })]

    expect(findFreePosition(yard, elements, footprint, { x: 20, y: 20 })).toEqual({ x: 20, y: 20 })
  })

  test('returns null when the yard is full', () => {
    const shed = createElement({ kind: 'shed', x: 60, y: 60, width: 110, height: 110 })

    expect(findFreePosition(yard, [shed], footprint)).toBeNull()
  })

  test('keeps any sequence of elements inside the yard and apart', () => {
    const kind = fc.constantFrom('roundBin', 'hopperBin', 'flatStorage', 'shed', 'road')

    const property = fc.property(fc.array(kind, { minLength: 12, maxLength: 12 }), (kinds) => {
      const elements = []
      for (const shape of kinds.map(getDefaultShape)) {
        const position = findFreePosition(yard, elements, shape, { x: 5, y: 5 })
        const element = createElement({ ...shape, ...position })
        expect(isInsideYard(element, yard)).toBe(true)
        expect(elements.filter((other) => areOverlapping(element, other))).toEqual([])
        elements.push(element)
      }
    })

    fc.assert(property, { seed: 1, numRuns: 8 })
  })
})

test('findAdjacentPosition starts the next row at the boundary', () => {
  const anchor = createElement({ x: 112 })
  const elements = [createElement({ x: 101.5 }), anchor]

  expect(findAdjacentPosition(yard, elements, anchor, anchor)).toEqual({ x: 112, y: 30.5 })
})

test('findAdjacentPosition extends a road end to end', () => {
  const road = createElement({ kind: 'road', width: 20, height: 4, rotation: 90 })

  expect(findAdjacentPosition(yard, [road], road, road)).toEqual({ x: 20, y: 40 })
})

describe('findPositionAfterResize', () => {
  const element = createElement()
  const neighbor = createElement({ id: 'element-2', x: 31 })

  test('keeps a position that is still free', () => {
    const position = findPositionAfterResize(yard, [element, neighbor], element, footprint)

    expect(position).toEqual({ x: 20, y: 20 })
  })

  test('moves a grown bin clear of its neighbor', () => {
    const grownFootprint = { ...footprint, width: 16, height: 16 }

    const position = findPositionAfterResize(yard, [element, neighbor], element, grownFootprint)

    expect(position).toEqual({ x: 17, y: 20 })
  })
})
