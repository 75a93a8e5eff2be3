import {
  clampValue,
  EPSILON,
  getDistance,
  isInsideYard,
  type Point,
  type PositionedShape,
  rotatePoint,
  type YardSize,
} from './geometry'

export const MIN_ELEMENT_SIDE_M = 1

/** A road's handle is on its end and changes only its length. Any other is on a corner. */
function getHandlePoint({ kind, x, y, width, height, rotation }: PositionedShape): Point {
  'worklet'
  const offset = rotatePoint({ x: width / 2, y: kind === 'road' ? 0 : height / 2 }, rotation)
  return { x: x + offset.x, y: y + offset.y }
}

/** The resize handle, if `point` is within `radius` of it and not nearer to the shape's centre. */
export function findHandleAt(shape: PositionedShape, point: Point, radius: number): Point | null {
  'worklet'
  const handlePoint = getHandlePoint(shape)
  const maxDistance = Math.min(radius, getDistance(point, shape))
  return getDistance(point, handlePoint) <= maxDistance ? handlePoint : null
}

/** Whole metres, so that the centre moves by whole grid steps. */
function getGrowth(distance: number, length: number): number {
  'worklet'
  const growth = Math.max(distance, MIN_ELEMENT_SIDE_M - length)
  return Math.trunc(growth + Math.sign(growth) * EPSILON)
}

/**
 * The shape with its handle at `point` and its opposite corner unmoved. Null when a corner of a
 * diagonal shape would leave the yard.
 */
export function resizeToPoint(
  shape: PositionedShape,
  point: Point,
  yard: YardSize,
): PositionedShape | null {
  'worklet'
  const handlePoint = getHandlePoint(shape)
  const offset = {
    x: clampValue(point.x, 0, yard.canvasWidth) - handlePoint.x,
    y: clampValue(point.y, 0, yard.canvasHeight) - handlePoint.y,
  }
  const localOffset = rotatePoint(offset, -shape.rotation)
  const growth = {
    x: getGrowth(localOffset.x, shape.width),
    y: shape.kind === 'road' ? 0 : getGrowth(localOffset.y, shape.height),
  }
  const shift = rotatePoint({ x: growth.x / 2, y: growth.y / 2 }, shape.rotation)
  const resized = {
    ...shape,
    x: Math.round((shape.x + shift.x) * 100) / 100,
    y: Math.round((shape.y + shift.y) * 100) / 100,
    width: shape.width + growth.x,
    height: shape.height + growth.y,
  }
  return isInsideYard(resized, yard) ? resized : null
}
