import { findLastLoad } from '@/domain/recentLoads'
import type { Truckload } from '@/domain/types'

import { useFarm } from './useFarm'
import { useNow } from './useNow'
import { useUser } from './useUser'

export function useLastLoad(): Truckload | undefined {
  return findLastLoad(useFarm(), useUser().id, useNow())
}
