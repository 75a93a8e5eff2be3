import type { GrainType } from './types'

/** Grain names are unique per farm, ignoring case and outer spaces. */
export function findGrainType(grainTypes: GrainType[], name: string): GrainType | undefined {
  const normalizedName = name.trim().toLowerCase()
  return grainTypes.find((grainType) => grainType.name.toLowerCase() === normalizedName)
}
