import { findLastLoad } from '@/domain/recentLoads'
import type { Truckload } from '@/domain/types'
import { usePreferencesStore } from '@/store/usePreferencesStore'

import { useFarm } from './useFarm'
import { useNow } from './useNow'
import { useUser } from './useUser'

/** After a split, the last load is the whole truckload at the bin that took the rest. */
export function useLastLoad(): Truckload | undefined {
  const savedLoadId = usePreferencesStore((preferences) => preferences.lastSavedLoadId)
  const lastLoad = findLastLoad(useFarm(), useUser().id, useNow(), savedLoadId)
  const lastSplit = usePreferencesStore((preferences) => preferences.lastSplit)
  return lastLoad && lastSplit?.id === lastLoad.id ? { ...lastLoad, ...lastSplit } : lastLoad
}
