import type { FarmState } from '@/domain/types'

import { useCachedFarms } from './useCachedFarms'

export function useOwnedFarms(): FarmState[] {
  return useCachedFarms().filter(({ permissions }) => permissions.role === 'owner')
}
