import { createYard } from '@/testing/factories'

import {
  constrainCamera,
  convertToScreenPoint,
  convertToYardPoint,
  fitCamera,
  getInitialCamera,
  getYardBounds,
  revealBounds,
  zoomCamera,
} from './camera'

const yard = createYard()
const viewport = { left: 0, top: 100, right: 384, bottom: 600 }
const camera = { x: -40, y: 30, scale: 8 }

test('zoomCamera keeps the yard point under the focal point', () => {
  const focalPoint = { x: 120, y: 310 }

  const zoomedCamera = zoomCamera(camera, focalPoint, 2, yard)

  expect(zoomedCamera.scale).toBe(16)
  expect(convertToYardPoint(focalPoint, zoomedCamera)).toEqual(
    convertToYardPoint(focalPoint, camera),
  )
})

test.each([
  [1000, 40],
  [0.001, 1],
])('zoomCamera limits a factor of %d to the scale %d', (factor, expectedScale) => {
  expect(zoomCamera(camera, { x: 0, y: 0 }, factor, yard).scale).toBe(expectedScale)
})

test("constrainCamera stops a pan with the yard's corner at the centre of the viewport", () => {
  const constrainedCamera = constrainCamera({ x: 9000, y: -9000, scale: 8 }, viewport, yard)

  expect(convertToScreenPoint({ x: 0, y: 120 }, constrainedCamera)).toEqual({ x: 192, y: 350 })
})

test('fitCamera centres the bounds inside the padding', () => {
  expect(fitCamera(getYardBounds(yard), viewport)).toEqual({ x: 12, y: 170, scale: 3 })
})

test('revealBounds pans only along the axis that is out of view', () => {
  const bounds = { left: 50, top: 20, right: 60, bottom: 30 }

  expect(revealBounds(camera, bounds, viewport)).toEqual({ ...camera, x: -108 })
})

describe('getInitialCamera', () => {
  test('keeps the view of an empty yard while the content is in it', () => {
    const bounds = { left: 45, top: 45, right: 55, bottom: 55 }

    expect(getInitialCamera(yard, bounds, viewport)).toEqual(getInitialCamera(yard, null, viewport))
  })

  test('fits content that is out of that view', () => {
    const bounds = { left: 5, top: 5, right: 55, bottom: 15 }

    expect(getInitialCamera(yard, bounds, viewport)).toEqual(fitCamera(bounds, viewport))
  })
})
