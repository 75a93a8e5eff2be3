import { sortByLayer } from '@/domain/layout/elements'
import type { LayoutElement } from '@/domain/types'

import { useFarm } from '../useFarm'

/** One yard's elements, from the bottom layer to the top. */
export function useYardElements(yardId: string): LayoutElement[] {
  const { layoutElements } = useFarm()
  return sortByLayer(layoutElements.filter((element) => element.yardId === yardId))
}
