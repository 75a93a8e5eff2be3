import { useFocusEffect, useIsFocused } from '@react-navigation/native'
import { useCallback, useState, type ReactNode } from 'react'

import { useCachedFarm } from '@/hooks/useCachedFarms'
import { FarmContext, FarmFreezeContext } from '@/hooks/useFarm'
import { useSyncStore } from '@/store/useSyncStore'

import { MissingFarmScreen } from './MissingFarmScreen'

type Props = { farmId: string; children: ReactNode }

/** Provides a farm to one screen, and has it polled while that screen is in front. */
export function FarmGate({ farmId, children }: Props): ReactNode {
  const latestState = useCachedFarm(farmId)
  const [shownState, setShownState] = useState(latestState)
  const [isFrozen, setIsFrozen] = useState(false)
  // A covered screen catches up when it returns, so a save renders only the screen in front.
  if (useIsFocused() && !isFrozen && shownState !== latestState) setShownState(latestState)

  useFocusEffect(
    useCallback(() => {
      useSyncStore.setState({ openFarmId: farmId })
    }, [farmId]),
  )

  if (!shownState) return <MissingFarmScreen farmId={farmId} />
  return (
    <FarmContext value={shownState}>
      <FarmFreezeContext value={setIsFrozen}>{children}</FarmFreezeContext>
    </FarmContext>
  )
}
