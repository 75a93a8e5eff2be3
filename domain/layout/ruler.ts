import type { YardSize } from './geometry'

const ROUND_LENGTHS_M = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000]
const MIN_GRID_CELL_SIZE = 16
const MAX_GRID_LINE_COUNT = 100

/** The longest round length in metres that is at most `maxWidth` on screen. */
export function getScaleBarLength(scale: number, maxWidth: number): number {
  return Math.max(1, ...ROUND_LENGTHS_M.filter((length) => length * scale <= maxWidth))
}

/** Metres between grid lines. Each line is a view, so their count per axis is bounded. */
export function getGridStep(scale: number, { canvasWidth, canvasHeight }: YardSize): number {
  const minStep = Math.max(
    MIN_GRID_CELL_SIZE / scale,
    Math.max(canvasWidth, canvasHeight) / MAX_GRID_LINE_COUNT,
  )
  return ROUND_LENGTHS_M.find((length) => length >= minStep) ?? minStep
}
