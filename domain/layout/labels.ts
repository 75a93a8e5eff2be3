import type { Dimensions, Shape } from './geometry'

/** Below this, every "Bin N" shows only N, so "Bin 9" and "Bin 10" look alike. */
const MIN_PREFIXED_NAME_LENGTH = 9
/** Capitals are wider than the average character that `maxLength` counts. */
const MAX_INITIAL_COUNT = 3

/** "Bin 12" gives "12", "North hopper 3" gives "NH3", and "Quonset" gives "Quo". */
export function abbreviateName(name: string, maxLength: number): string {
  const number = /\d+$/.exec(name)?.[0] ?? ''
  const prefix = name.slice(0, name.length - number.length).trim()
  if (number && /^bin$/i.test(prefix) && maxLength < MIN_PREFIXED_NAME_LENGTH) return number
  if (name.length <= maxLength) return name

  const words = prefix.split(/\s+/, MAX_INITIAL_COUNT)
  const letters =
    number || words.length > 1 ? words.map(([initial]) => initial?.toUpperCase()) : [...name]
  return letters.slice(0, Math.max(0, maxLength - number.length)).join('') + number
}

/** The room for upright text inside a rotated rectangle. */
export function getUprightDimensions({ width, height, rotation }: Shape): Dimensions {
  if (rotation % 180 === 0) return { width, height }
  if (rotation % 90 === 0) return { width: height, height: width }
  const side = Math.min(width, height)
  return { width: side, height: side }
}

/** Whether text that follows `rotation` would be upside down. */
export function isUpsideDown(rotation: number): boolean {
  return rotation >= 90 && rotation < 270
}
