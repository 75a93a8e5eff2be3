import type { ElementKind, LayoutElement, Yard } from '../types'

// Lengths are metres. The origin is the yard's top left corner, and rotation is clockwise.
// A worklet captures the functions that it calls, so each is defined before its callers.

export type Point = { x: number; y: number }
export type Dimensions = { width: number; height: number }
export type Bounds = { left: number; top: number; right: number; bottom: number }
export type Shape = Pick<LayoutElement, 'kind' | 'width' | 'height' | 'rotation'>
/** `x` and `y` are the centre. */
export type PositionedShape = Shape & Point
export type YardSize = Pick<Yard, 'canvasWidth' | 'canvasHeight'>

const SNAP_STEP_M = 0.5
/** Absorbs floating-point error, such as cos(90°) not being 0. */
export const EPSILON = 1e-6

export function clampValue(value: number, min: number, max: number): number {
  'worklet'
  return Math.min(max, Math.max(min, value))
}

export function getDistance(first: Point, second: Point): number {
  'worklet'
  return Math.hypot(first.x - second.x, first.y - second.y)
}

export function isRoundKind(kind: ElementKind): boolean {
  'worklet'
  return kind === 'roundBin' || kind === 'hopperBin'
}

export function rotatePoint({ x, y }: Point, degrees: number): Point {
  'worklet'
  const cosine = Math.cos((degrees * Math.PI) / 180)
  const sine = Math.sin((degrees * Math.PI) / 180)
  return { x: x * cosine - y * sine, y: x * sine + y * cosine }
}

/** Half the size of the shape's axis-aligned bounding box. */
export function getHalfExtents({ kind, width, height, rotation }: Shape): Point {
  'worklet'
  const axis = rotatePoint({ x: 1, y: 0 }, isRoundKind(kind) ? 0 : rotation)
  return {
    x: (width * Math.abs(axis.x) + height * Math.abs(axis.y)) / 2,
    y: (width * Math.abs(axis.y) + height * Math.abs(axis.x)) / 2,
  }
}

export function getBounds(shape: PositionedShape): Bounds {
  'worklet'
  const halfExtents = getHalfExtents(shape)
  return {
    left: shape.x - halfExtents.x,
    top: shape.y - halfExtents.y,
    right: shape.x + halfExtents.x,
    bottom: shape.y + halfExtents.y,
  }
}

/** The distance from `point` to the shape's outline; 0 inside it. */
export function getDistanceToShape(point: Point, shape: PositionedShape): number {
  'worklet'
  if (isRoundKind(shape.kind)) return Math.max(0, getDistance(point, shape) - shape.width / 2)
  const local = rotatePoint({ x: point.x - shape.x, y: point.y - shape.y }, -shape.rotation)
  return Math.hypot(
    Math.max(0, Math.abs(local.x) - shape.width / 2),
    Math.max(0, Math.abs(local.y) - shape.height / 2),
  )
}

export function roundUpToStep(length: number): number {
  'worklet'
  return Math.ceil(length / SNAP_STEP_M - EPSILON) * SNAP_STEP_M
}

function snapCoordinate(coordinate: number, halfExtent: number, yardLength: number): number {
  'worklet'
  const min = roundUpToStep(halfExtent)
  const max = -roundUpToStep(halfExtent - yardLength)
  if (min > max) return yardLength / 2
  return clampValue(Math.round(coordinate / SNAP_STEP_M) * SNAP_STEP_M, min, max)
}

/** The grid point nearest to `point` that keeps the shape inside; centred if it cannot fit. */
export function snapToYard(point: Point, shape: Shape, yard: YardSize): Point {
  'worklet'
  const halfExtents = getHalfExtents(shape)
  return {
    x: snapCoordinate(point.x, halfExtents.x, yard.canvasWidth),
    y: snapCoordinate(point.y, halfExtents.y, yard.canvasHeight),
  }
}

export function isInsideYard(shape: PositionedShape, yard: YardSize): boolean {
  'worklet'
  const { left, top, right, bottom } = getBounds(shape)
  return Math.min(left, top, yard.canvasWidth - right, yard.canvasHeight - bottom) >= -EPSILON
}
