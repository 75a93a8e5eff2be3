import {
  EPSILON,
  getDistance,
  getDistanceToShape,
  getHalfExtents,
  isRoundKind,
  type PositionedShape,
  rotatePoint,
} from './geometry'

/** Separating axis test on the two axes of `rectangle`. */
function hasSeparatingAxis(rectangle: PositionedShape, other: PositionedShape): boolean {
  const offset = { x: other.x - rectangle.x, y: other.y - rectangle.y }
  const localOffset = rotatePoint(offset, -rectangle.rotation)
  const halfExtents = getHalfExtents({ ...other, rotation: other.rotation - rectangle.rotation })
  return (
    Math.abs(localOffset.x) + EPSILON >= rectangle.width / 2 + halfExtents.x ||
    Math.abs(localOffset.y) + EPSILON >= rectangle.height / 2 + halfExtents.y
  )
}

/** Shapes that only touch do not overlap. */
export function areOverlapping(first: PositionedShape, second: PositionedShape): boolean {
  // Rejects distant pairs before any trigonometry.
  const maxDistance = (first.width + first.height + second.width + second.height) / 2
  if (getDistance(first, second) > maxDistance) return false

  if (isRoundKind(first.kind)) return getDistanceToShape(first, second) + EPSILON < first.width / 2
  if (isRoundKind(second.kind)) return areOverlapping(second, first)
  return !hasSeparatingAxis(first, second) && !hasSeparatingAxis(second, first)
}
