import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactNode } from 'react'

import { deleteMember } from '@/api/members'
import { Button } from '@/components/ui/Button'
import { useAction } from '@/hooks/useAction'
import { useFarm } from '@/hooks/useFarm'
import { useFarmNavigation } from '@/hooks/useFarmNavigation'
import { useUnsentWork } from '@/hooks/useUnsentWork'
import { useUser } from '@/hooks/useUser'
import { syncChanges } from '@/store/sync/runner'
import { confirmAction } from '@/store/useDialogStore'
import { updateQueue } from '@/store/useQueueStore'
import { showErrorToast, showToast } from '@/utils/toast'

export function LeaveFarmButton(): ReactNode {
  const { farm } = useFarm()
  const user = useUser()
  const unsentWork = useUnsentWork(farm.id)
  const { openFarmList } = useFarmNavigation()

  async function leaveFarm(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Leave ${farm.name}?`,
      message: unsentWork
        ? `You have ${unsentWork} for this farm. Whatever can't sync now is discarded.`
        : "The loads you logged stay. You'll need a new invitation to come back.",
      confirmLabel: 'Leave',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await syncChanges()
    await deleteMember(farm.id, user.id)
    await updateQueue((items) => items.filter((item) => item.mutation.farmId !== farm.id))
    openFarmList()
    showToast('success', `You left ${farm.name}`)
  }

  const { run, isRunning } = useAction(leaveFarm, { onError: showErrorToast })

  return (
    <Button
      label="Leave farm"
      icon={LogOut}
      variant="secondaryDanger"
      isBusy={isRunning}
      onPress={run}
    />
  )
}
