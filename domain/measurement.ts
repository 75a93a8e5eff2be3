import type Big from 'big.js'

import {
  BUSHELS_PER_CUBIC_FOOT,
  calculateCapacity,
  calculateFloorAreaFt2,
  calculateFullDepthFt,
  getDimensionFt,
  type BinGeometry,
} from './capacity'
import { roundHalfUp } from './decimal'
import { convertLength } from './units'

export type GrainSurface = 'level' | 'peaked' | 'drawnDown'

/** Lengths are in the bin's own unit. */
export type Measurement = {
  /** From the eave down to the grain at the wall. */
  headspace: number
  surface: GrainSurface
  /** The height of the peak or the depth of the hollow. */
  surfaceConeHeight: number | null
}

const SURFACE_SIGNS = { level: 0, peaked: 1, drawnDown: -1 }

function calculateVolumeFt3(geometry: BinGeometry, headspace: Big, surfaceCone: Big): Big {
  const floorArea = calculateFloorAreaFt2(geometry)
  const depthIntoHopper = headspace.minus(getDimensionFt(geometry, 'eaveHeight'))
  if (geometry.shape !== 'roundHopper' || depthIntoHopper.lte(0)) {
    const levelDepth = calculateFullDepthFt(geometry).minus(headspace)
    return floorArea.times(levelDepth.plus(surfaceCone.div(3)))
  }

  // Below the straight wall, the grain is a smaller cone with the hopper's slope.
  const hopperHeight = getDimensionFt(geometry, 'coneHeight')
  const grainHeight = hopperHeight.minus(depthIntoHopper)
  const surfaceArea = floorArea.times(grainHeight.div(hopperHeight).pow(2))
  return surfaceArea.times(grainHeight.plus(surfaceCone)).div(3)
}

export function calculateMeasuredBushels(geometry: BinGeometry, measurement: Measurement): number {
  const surfaceCone = (measurement.surfaceConeHeight ?? 0) * SURFACE_SIGNS[measurement.surface]
  const volumeFt3 = calculateVolumeFt3(
    geometry,
    convertLength(measurement.headspace, geometry.unit, 'ft'),
    convertLength(surfaceCone, geometry.unit, 'ft'),
  )
  const exactBushels = volumeFt3.times(BUSHELS_PER_CUBIC_FOOT)
  const capacityBu = calculateCapacity(geometry)
  // Capacity is in whole bushels, so a level-full bin would otherwise be a few tenths over it.
  if (roundHalfUp(exactBushels, 0) === capacityBu) return capacityBu
  return Math.max(0, roundHalfUp(exactBushels, 1))
}
