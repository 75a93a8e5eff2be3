import { requireById } from '@/domain/collections'
import type { Bin } from '@/domain/types'

import { useFarm } from './useFarm'

/** For a screen whose route has a `binId`, which `BinGate` guarantees to exist. */
export function useBin(binId: string): Bin {
  return requireById(useFarm().bins, binId)
}
