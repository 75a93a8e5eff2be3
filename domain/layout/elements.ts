import { SHAPE_BY_KIND } from '../footprint'
import type { ElementKind, LayoutElement } from '../types'
import {
  type Bounds,
  type Dimensions,
  EPSILON,
  getBounds,
  getDistanceToShape,
  isInsideYard,
  type Point,
  type Shape,
  snapToYard,
  type YardSize,
} from './geometry'

export type Pose = Point & { rotation: number }

const DEFAULT_DIMENSIONS: Record<ElementKind, Dimensions> = {
  roundBin: { width: 9, height: 9 },
  hopperBin: { width: 6.5, height: 6.5 },
  flatStorage: { width: 18, height: 10 },
  dryer: { width: 7, height: 4 },
  shed: { width: 10, height: 14 },
  road: { width: 20, height: 4 },
  label: { width: 12, height: 3 },
}

const ROTATION_STEP_DEGREES = 45

export function getDefaultShape(kind: ElementKind): Shape {
  return { kind, rotation: 0, ...DEFAULT_DIMENSIONS[kind] }
}

export function isStorageKind(kind: ElementKind): boolean {
  return kind in SHAPE_BY_KIND
}

function getLayerIndex({ kind, text }: LayoutElement): number {
  // A named road is above the unnamed ones, so a junction does not cover its name.
  if (kind === 'road') return text ? 1 : 0
  if (kind === 'label') return 4
  return isStorageKind(kind) ? 3 : 2
}

export function sortByLayer(elements: LayoutElement[]): LayoutElement[] {
  return [...elements].sort((first, second) => getLayerIndex(first) - getLayerIndex(second))
}

/** Roads often run to the yard's edge, so they count only when there is nothing else. */
export function getContentBounds(elements: LayoutElement[]): Bounds | null {
  if (elements.length === 0) return null
  const structures = elements.filter((element) => element.kind !== 'road')
  const boundsList = (structures.length > 0 ? structures : elements).map(getBounds)
  return {
    left: Math.min(...boundsList.map((bounds) => bounds.left)),
    top: Math.min(...boundsList.map((bounds) => bounds.top)),
    right: Math.max(...boundsList.map((bounds) => bounds.right)),
    bottom: Math.max(...boundsList.map((bounds) => bounds.bottom)),
  }
}

/** The smallest size in whole metres that leaves no element outside. */
export function getRequiredYardSize(elements: LayoutElement[]): YardSize {
  const boundsList = elements.map(getBounds)
  return {
    canvasWidth: Math.max(0, ...boundsList.map(({ right }) => Math.ceil(right - EPSILON))),
    canvasHeight: Math.max(0, ...boundsList.map(({ bottom }) => Math.ceil(bottom - EPSILON))),
  }
}

/**
 * The topmost of `elements` (in layer order) at `point`. Failing that, the nearest one whose
 * hit area, widened to `minHitSize`, contains it.
 */
export function findElementAt(
  elements: LayoutElement[],
  point: Point,
  minHitSize: number,
): LayoutElement | null {
  'worklet'
  let nearestElement: LayoutElement | null = null
  let nearestDistance = Infinity
  for (const element of elements) {
    const distance = getDistanceToShape(point, element)
    const hitSlop = Math.max(0, (minHitSize - Math.min(element.width, element.height)) / 2)
    if (distance <= hitSlop && distance <= nearestDistance) {
      nearestElement = element
      nearestDistance = distance
    }
  }
  return nearestElement
}

/** One step clockwise, moved inside the yard. Null when it cannot fit at that angle. */
export function getRotatedPose(element: LayoutElement, yard: YardSize): Pose | null {
  const rotation = (element.rotation + ROTATION_STEP_DEGREES) % 360
  const pose = { ...snapToYard(element, { ...element, rotation }, yard), rotation }
  return isInsideYard({ ...element, ...pose }, yard) ? pose : null
}
