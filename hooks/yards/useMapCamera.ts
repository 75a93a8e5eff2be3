import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { shallow } from 'zustand/shallow'

import {
  constrainCamera,
  fitCamera,
  getCenter,
  getInitialCamera,
  getYardBounds,
  revealBounds,
  zoomCamera,
  type Camera,
} from '@/domain/layout/camera'
import { getContentBounds } from '@/domain/layout/elements'
import { getBounds, type Bounds, type PositionedShape } from '@/domain/layout/geometry'
import type { LayoutElement, Yard } from '@/domain/types'

const UNMEASURED_VIEWPORT: Bounds = { left: 0, top: 0, right: 0, bottom: 0 }
const UNMEASURED_CAMERA: Camera = { x: 0, y: 0, scale: 1 }
const CAMERA_TIMING = { duration: 220 }

export type MapCamera = {
  /** Follows the fingers on the UI thread. */
  liveCamera: SharedValue<Camera>
  /** The camera after the last gesture or button. The map is drawn at its scale. */
  settledCamera: Camera
  viewport: Bounds
  isMeasured: boolean
  settleCamera: (camera: Camera) => void
  measureViewport: (event: LayoutChangeEvent) => void
  zoomBy: (factor: number) => void
  toggleFit: () => void
  revealShape: (shape: PositionedShape) => void
}

export function useMapCamera(yard: Yard, elements: LayoutElement[]): MapCamera {
  const liveCamera = useSharedValue(UNMEASURED_CAMERA)
  const [settledCamera, settleCamera] = useState(UNMEASURED_CAMERA)
  const [viewport, setViewport] = useState(UNMEASURED_VIEWPORT)
  const isMeasured = viewport !== UNMEASURED_VIEWPORT

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report an empty layout.
    if (layout.width === 0) return
    const { x, y, width, height } = layout
    const bounds = { left: x, top: y, right: x + width, bottom: y + height }
    setViewport(bounds)
    if (isMeasured) return
    const initialCamera = getInitialCamera(yard, getContentBounds(elements), bounds)
    liveCamera.set(initialCamera)
    settleCamera(initialCamera)
  }

  function animateCamera(camera: Camera): void {
    liveCamera.set(withTiming(camera, CAMERA_TIMING))
    settleCamera(camera)
  }

  function zoomBy(factor: number): void {
    const camera = zoomCamera(settledCamera, getCenter(viewport), factor, yard)
    animateCamera(constrainCamera(camera, viewport, yard))
  }

  /** Shows the whole yard, or only its content when the whole yard is showing already. */
  function toggleFit(): void {
    const yardCamera = fitCamera(getYardBounds(yard), viewport)
    const contentBounds = shallow(settledCamera, yardCamera) && getContentBounds(elements)
    animateCamera(contentBounds ? fitCamera(contentBounds, viewport) : yardCamera)
  }

  function revealShape(shape: PositionedShape): void {
    animateCamera(revealBounds(settledCamera, getBounds(shape), viewport))
  }

  return {
    liveCamera,
    settledCamera,
    viewport,
    isMeasured,
    settleCamera,
    measureViewport,
    zoomBy,
    toggleFit,
    revealShape,
  }
}
