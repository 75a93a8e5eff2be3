import type { RefreshControlProps } from 'react-native'

import { Colors } from '@/constants/colors'

import { useAction } from './useAction'

export function usePullToRefresh(onRefresh?: () => Promise<unknown>): RefreshControlProps {
  const refresh = useAction(async () => onRefresh?.())

  return {
    refreshing: refresh.isRunning,
    onRefresh: refresh.run,
    colors: [Colors.primary],
    tintColor: Colors.primary,
  }
}
