import { createElement, createYard } from '@/testing/factories'

import { findHandleAt, resizeToPoint } from './resize'

const yard = createYard()
const shed = createElement({ kind: 'shed', width: 10, height: 10 })
const road = createElement({ kind: 'road', width: 20, height: 4, rotation: 90 })

describe('resizeToPoint', () => {
  test('grows by whole metres and leaves the opposite corner unmoved', () => {
    const resized = resizeToPoint(shed, { x: 28.4, y: 31.2 }, yard)

    expect(resized).toMatchObject({ x: 21.5, y: 23, width: 13, height: 16 })
  })

  test("changes only a road's length, up to the boundary", () => {
    const resized = resizeToPoint(road, { x: 50, y: 500 }, yard)

    expect(resized).toMatchObject({ x: 20, y: 65, width: 110, height: 4 })
  })

  test('stops at the minimum size', () => {
    expect(resizeToPoint(shed, { x: 0, y: 0 }, yard)).toMatchObject({ width: 1, height: 1 })
  })

  test('returns null when a corner would leave the yard', () => {
    expect(resizeToPoint({ ...road, rotation: 45 }, { x: 120, y: 120 }, yard)).toBeNull()
  })
})

test('findHandleAt leaves the centre of a small shape for moving it', () => {
  expect(findHandleAt(shed, { x: 21, y: 21 }, 24)).toBeNull()
})
