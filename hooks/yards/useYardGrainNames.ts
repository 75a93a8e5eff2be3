import { useFarm } from '../useFarm'

/** The grains that one yard holds, for its legend. */
export function useYardGrainNames(yardId: string): string[] {
  const { bins, grainTypes } = useFarm()
  return grainTypes
    .map((grainType) => grainType.name)
    .filter((name) => bins.some((bin) => bin.yardId === yardId && bin.grainType === name))
}
