import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

import { TutorialLink } from '@/components/tutorials/TutorialLink'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Skeleton } from '@/components/ui/Skeleton'
import { useCachedFarms } from '@/hooks/useCachedFarms'
import { useFarmNavigation } from '@/hooks/useFarmNavigation'
import { useReceivedInvitations } from '@/hooks/useInvitationLists'
import { syncAccount } from '@/store/sync/runner'
import { useFarmStore } from '@/store/useFarmStore'
import { useSyncStore } from '@/store/useSyncStore'

import { FarmCard } from './FarmCard'

export function FarmCards(): ReactNode {
  const navigation = useNavigation()
  const { openFarmHome } = useFarmNavigation()
  const states = useCachedFarms()
  const hasNoFarms = useFarmStore((state) => state.farmIds?.length === 0)
  const syncError = useSyncStore((state) => state.error)
  const { data: invitations = [] } = useReceivedInvitations()

  if (hasNoFarms) {
    return (
      <EmptyState
        title="Create your first farm"
        message="Draw your bin yards and always know what's in each bin."
      >
        <Button
          label="Create a farm"
          icon={Plus}
          variant={invitations.length > 0 ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('NewFarm')}
        />
        <TutorialLink tutorialId="first-farm" />
      </EmptyState>
    )
  }

  if (states.length === 0) {
    return syncError ? <ErrorNotice error={syncError} onRetry={syncAccount} /> : <Skeleton />
  }

  return states.map((state) => (
    <FarmCard key={state.farm.id} state={state} onPress={() => openFarmHome(state.farm.id)} />
  ))
}
