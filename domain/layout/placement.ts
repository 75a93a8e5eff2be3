import { isStorageKind } from './elements'
import type { Footprint } from '../footprint'
import type { LayoutElement, Yard } from '../types'
import {
  getDistance,
  getHalfExtents,
  isInsideYard,
  type Point,
  type PositionedShape,
  rotatePoint,
  roundUpToStep,
  type Shape,
  snapToYard,
} from './geometry'
import { areOverlapping } from './overlap'

// In this module `elements` may be the whole farm's; those of other yards are ignored.

const ELEMENT_GAP_M = 1
const SEARCH_GRID_DIVISIONS = 48

export class YardFullError extends Error {}

/** Right of `anchor`, left, below and above: the order that continues a row. */
function getAdjacentPoints(anchor: PositionedShape, shape: Shape): Point[] {
  const anchorExtents = getHalfExtents(anchor)
  const shapeExtents = getHalfExtents(shape)
  const offsetX = roundUpToStep(anchorExtents.x + shapeExtents.x + ELEMENT_GAP_M)
  const offsetY = roundUpToStep(anchorExtents.y + shapeExtents.y + ELEMENT_GAP_M)
  return [
    { x: anchor.x + offsetX, y: anchor.y },
    { x: anchor.x - offsetX, y: anchor.y },
    { x: anchor.x, y: anchor.y + offsetY },
    { x: anchor.x, y: anchor.y - offsetY },
  ]
}

/** The two positions that extend `road` end to end. */
function getExtensionPoints(road: PositionedShape): Point[] {
  const offset = rotatePoint({ x: road.width, y: 0 }, road.rotation)
  return [1, -1].map((sign) => ({ x: road.x + sign * offset.x, y: road.y + sign * offset.y }))
}

function getSearchGrid({ canvasWidth, canvasHeight }: Yard): Point[] {
  const fractions = Array.from(
    { length: SEARCH_GRID_DIVISIONS + 1 },
    (_, index) => index / SEARCH_GRID_DIVISIONS,
  )
  return fractions.flatMap((row) =>
    fractions.map((column) => ({ x: column * canvasWidth, y: row * canvasHeight })),
  )
}

function getYardElements(yard: Yard, elements: LayoutElement[]): LayoutElement[] {
  return elements.filter((element) => element.yardId === yard.id)
}

function isFree(yard: Yard, obstacles: LayoutElement[], shape: PositionedShape): boolean {
  return isInsideYard(shape, yard) && !obstacles.some((other) => areOverlapping(shape, other))
}

function findFirstFreePoint(
  yard: Yard,
  obstacles: LayoutElement[],
  shape: Shape,
  candidates: Point[],
): Point | null {
  const snappedPoints = candidates.map((point) => snapToYard(point, shape, yard))
  return snappedPoints.find((point) => isFree(yard, obstacles, { ...shape, ...point })) ?? null
}

function findNearestFreePoint(
  yard: Yard,
  obstacles: LayoutElement[],
  shape: Shape,
  origin: Point,
): Point | null {
  const adjacentPoints = obstacles.flatMap((obstacle) => getAdjacentPoints(obstacle, shape))
  const compareDistances = (first: Point, second: Point): number =>
    getDistance(first, origin) - getDistance(second, origin)
  // Adjacent points come first because they line up with a neighbour and leave a gap.
  return findFirstFreePoint(yard, obstacles, shape, [
    origin,
    ...adjacentPoints.sort(compareDistances),
    ...getSearchGrid(yard).sort(compareDistances),
  ])
}

/** A free position that continues the row of `anchor`; null when the yard is full. */
export function findAdjacentPosition(
  yard: Yard,
  elements: LayoutElement[],
  shape: Shape,
  anchor: PositionedShape,
): Point | null {
  const obstacles = getYardElements(yard, elements)
  const candidates =
    anchor.kind === 'road' ? getExtensionPoints(anchor) : getAdjacentPoints(anchor, shape)
  // A candidate that the boundary would shift is skipped, so rows keep an even spacing.
  const fittingPoints = candidates.filter((point) => isInsideYard({ ...shape, ...point }, yard))
  return (
    findFirstFreePoint(yard, obstacles, shape, fittingPoints) ??
    findNearestFreePoint(yard, obstacles, shape, anchor)
  )
}

/**
 * A snapped position inside the yard that overlaps nothing: near `preferredPoint`, or else
 * beside the last storage element. Null when the yard is full.
 */
export function findFreePosition(
  yard: Yard,
  elements: LayoutElement[],
  footprint: Footprint,
  preferredPoint?: Point,
): Point | null {
  const shape = { rotation: 0, ...footprint }
  const obstacles = getYardElements(yard, elements)
  const lastStorage = obstacles.filter((element) => isStorageKind(element.kind)).at(-1)
  if (!preferredPoint && lastStorage) {
    return findAdjacentPosition(yard, obstacles, shape, lastStorage)
  }
  const origin = preferredPoint ?? { x: yard.canvasWidth / 2, y: yard.canvasHeight / 2 }
  return findNearestFreePoint(yard, obstacles, shape, origin)
}

/**
 * The position of `element` once it has `footprint`: unchanged if that is inside the yard and
 * free, else the nearest free one. In a full yard it only moves inside the boundary.
 */
export function findPositionAfterResize(
  yard: Yard,
  elements: LayoutElement[],
  element: LayoutElement,
  footprint: Footprint,
): Point {
  const resized = { ...element, ...footprint }
  const obstacles = getYardElements(yard, elements).filter(({ id }) => id !== element.id)
  if (isFree(yard, obstacles, resized)) return { x: element.x, y: element.y }
  return (
    findNearestFreePoint(yard, obstacles, resized, element) ?? snapToYard(element, resized, yard)
  )
}
