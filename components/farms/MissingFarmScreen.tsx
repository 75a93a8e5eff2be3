import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { UnavailableScreen } from '@/components/ui/UnavailableScreen'
import { useFarmNavigation } from '@/hooks/useFarmNavigation'
import { syncAccount } from '@/store/sync/runner'
import { useFarmStore } from '@/store/useFarmStore'
import { useSyncStore } from '@/store/useSyncStore'

export function MissingFarmScreen({ farmId }: { farmId: string }): ReactNode {
  const { openFarmList } = useFarmNavigation()
  const isListed = useFarmStore((state) => state.farmIds?.includes(farmId))
  const hasSyncError = useSyncStore((state) => state.error !== null)

  if (isListed || hasSyncError) {
    return (
      <UnavailableScreen
        title="This farm isn't on this phone yet"
        message="It downloads as soon as you have a connection."
        action={<Button label="Retry" onPress={syncAccount} />}
      />
    )
  }

  return (
    <UnavailableScreen
      title="This farm is gone"
      message="It was deleted, or you were removed from it."
      action={<Button label="Back to your farms" onPress={openFarmList} />}
    />
  )
}
