import { createElement, createYard } from '@/testing/factories'

import { findElementAt, getContentBounds, getRotatedPose, sortByLayer } from './elements'

const bin = createElement({ width: 10, height: 10 })
const road = createElement({ id: 'road', kind: 'road', width: 40, height: 4 })

describe('findElementAt', () => {
  test('prefers a bin to the road under it', () => {
    expect(findElementAt(sortByLayer([bin, road]), { x: 20, y: 20 }, 0)).toBe(bin)
  })

  test("misses the corner of a round bin's bounding box", () => {
    expect(findElementAt([bin], { x: 24.5, y: 24.5 }, 0)).toBeNull()
  })

  test('follows the rotation of a rectangle', () => {
    const rotatedRoad = { ...road, rotation: 90 }

    expect(findElementAt([rotatedRoad], { x: 20, y: 38 }, 0)).toBe(rotatedRoad)
  })

  test('picks the nearer of two small elements whose hit areas contain the point', () => {
    expect(findElementAt([bin, { ...bin, x: 36 }], { x: 27, y: 20 }, 24)).toBe(bin)
  })
})

describe('getRotatedPose', () => {
  test('moves the turned element away from the boundary', () => {
    expect(getRotatedPose({ ...road, y: 2 }, createYard())).toEqual({ x: 20, y: 16, rotation: 45 })
  })

  test('returns null when the turned element cannot fit', () => {
    expect(getRotatedPose(road, createYard({ canvasHeight: 25 }))).toBeNull()
  })
})

test('getContentBounds leaves out roads', () => {
  expect(getContentBounds([bin, road])).toEqual({ left: 15, top: 15, right: 25, bottom: 25 })
})
