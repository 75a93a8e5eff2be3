import { BuiltInGrainColors, CustomGrainColors, SteelColors } from '@/constants/colors'
import type { GrainType } from '@/domain/types'

/** Custom grains take their colors in the order in which the farm added them. */
export function getGrainColor(grainName: string | null, grainTypes: GrainType[]): string {
  const builtInColor = BuiltInGrainColors.get(grainName ?? '')
  if (builtInColor) return builtInColor
  const customIndex = grainTypes
    .filter((grainType) => !grainType.isBuiltIn)
    .findIndex((grainType) => grainType.name === grainName)
  return CustomGrainColors[customIndex % CustomGrainColors.length] ?? SteelColors.frame
}
