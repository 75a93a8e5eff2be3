import { throwRejection } from './rejection'
import type { GrainType } from './types'

function normalizeGrainName(name: string): string {
  return name.trim().normalize().toLowerCase()
}

/** Grain names are unique per farm, ignoring case and outer spaces. */
export function findGrainType(grainTypes: GrainType[], name: string): GrainType | undefined {
  const normalizedName = normalizeGrainName(name)
  return grainTypes.find((grainType) => normalizeGrainName(grainType.name) === normalizedName)
}

/** Returns the stored spelling of `name`, by which bins and entries refer to the grain. */
export function resolveGrainName(grainTypes: GrainType[], name: string): string {
  return (
    findGrainType(grainTypes, name)?.name ??
    throwRejection('unknownGrain', `The farm has no grain type ${name}`, { field: 'grainType' })
  )
}
