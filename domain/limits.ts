export type NumberRange = { min: number; max: number; decimalCount: number }

export const MAX_NAME_LENGTH = 60
export const MAX_NOTE_LENGTH = 1000
export const MAX_COUNT_PER_FARM = { yards: 50, bins: 500, layoutElements: 2000, grainTypes: 100 }

export const LOAD_BUSHELS_RANGE: NumberRange = { min: 0.1, max: 10_000_000, decimalCount: 1 }
export const STOCK_BUSHELS_RANGE: NumberRange = { ...LOAD_BUSHELS_RANGE, min: 0 }
export const CAPACITY_RANGE: NumberRange = { min: 1, max: 10_000_000, decimalCount: 0 }
export const SCALE_WEIGHT_RANGE: NumberRange = { min: 0, max: 10_000_000, decimalCount: 1 }
export const TEST_WEIGHT_RANGE: NumberRange = { min: 1, max: 100, decimalCount: 2 }
export const MOISTURE_RANGE: NumberRange = { min: 0, max: 40, decimalCount: 4 }
export const DIMENSION_RANGES = {
  ft: { min: 0.0001, max: 200, decimalCount: 4 },
  m: { min: 0.0001, max: 60.96, decimalCount: 4 },
} satisfies Record<string, NumberRange>
