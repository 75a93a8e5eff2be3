import { type Bounds, clampValue, type Point, type YardSize } from './geometry'

/** screen point = yard point × `scale` + (`x`, `y`). `scale` is screen points per metre. */
export type Camera = Point & { scale: number }

// A `viewport` is the part of the screen that no control covers, in screen points.

const MAX_SCALE = 40
const MAX_FIT_SCALE = 14
const DEFAULT_SCALE = 8
const MIN_YARD_SCREEN_SIZE = 120
export const FIT_PADDING = 12

export function getCenter({ left, top, right, bottom }: Bounds): Point {
  'worklet'
  return { x: (left + right) / 2, y: (top + bottom) / 2 }
}

export function convertToYardPoint(screenPoint: Point, { x, y, scale }: Camera): Point {
  'worklet'
  return { x: (screenPoint.x - x) / scale, y: (screenPoint.y - y) / scale }
}

export function convertToScreenPoint(yardPoint: Point, { x, y, scale }: Camera): Point {
  'worklet'
  return { x: yardPoint.x * scale + x, y: yardPoint.y * scale + y }
}

function createCamera(yardPoint: Point, screenPoint: Point, scale: number): Camera {
  'worklet'
  return { x: screenPoint.x - yardPoint.x * scale, y: screenPoint.y - yardPoint.y * scale, scale }
}

/** Keeps the yard point under `focalPoint` in position. */
export function zoomCamera(
  camera: Camera,
  focalPoint: Point,
  factor: number,
  yard: YardSize,
): Camera {
  'worklet'
  const minScale = MIN_YARD_SCREEN_SIZE / Math.max(yard.canvasWidth, yard.canvasHeight)
  const scale = clampValue(camera.scale * factor, minScale, MAX_SCALE)
  return createCamera(convertToYardPoint(focalPoint, camera), focalPoint, scale)
}

/** Keeps the centre of the viewport over the yard, so the yard cannot be panned out of view. */
export function constrainCamera(camera: Camera, viewport: Bounds, yard: YardSize): Camera {
  'worklet'
  const center = getCenter(viewport)
  return {
    x: clampValue(camera.x, center.x - yard.canvasWidth * camera.scale, center.x),
    y: clampValue(camera.y, center.y - yard.canvasHeight * camera.scale, center.y),
    scale: camera.scale,
  }
}

export function getYardBounds({ canvasWidth, canvasHeight }: YardSize): Bounds {
  return { left: 0, top: 0, right: canvasWidth, bottom: canvasHeight }
}

export function fitCamera(bounds: Bounds, viewport: Bounds): Camera {
  const availableWidth = Math.max(1, viewport.right - viewport.left - 2 * FIT_PADDING)
  const availableHeight = Math.max(1, viewport.bottom - viewport.top - 2 * FIT_PADDING)
  const scale = Math.min(
    availableWidth / (bounds.right - bounds.left),
    availableHeight / (bounds.bottom - bounds.top),
    MAX_FIT_SCALE,
  )
  return createCamera(getCenter(bounds), getCenter(viewport), scale)
}

/** Pans the shortest distance that brings `bounds` into the viewport, `padding` from its edges. */
export function revealBounds(
  camera: Camera,
  bounds: Bounds,
  viewport: Bounds,
  padding = FIT_PADDING,
): Camera {
  const { scale } = camera
  const minX = viewport.left + padding - bounds.left * scale
  const maxX = viewport.right - padding - bounds.right * scale
  const minY = viewport.top + padding - bounds.top * scale
  const maxY = viewport.bottom - padding - bounds.bottom * scale
  return { x: clampValue(camera.x, minX, maxX), y: clampValue(camera.y, minY, maxY), scale }
}

/** The middle of the yard at a scale for drawing, unless that would leave content out of view. */
export function getInitialCamera(
  yard: YardSize,
  contentBounds: Bounds | null,
  viewport: Bounds,
): Camera {
  const yardBounds = getYardBounds(yard)
  const scale = Math.max(DEFAULT_SCALE, fitCamera(yardBounds, viewport).scale)
  const camera = createCamera(getCenter(yardBounds), getCenter(viewport), scale)
  if (!contentBounds) return camera
  const { x, y } = revealBounds(camera, contentBounds, viewport, 0)
  return x === camera.x && y === camera.y ? camera : fitCamera(contentBounds, viewport)
}
