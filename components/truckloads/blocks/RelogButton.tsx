import type { ReactNode } from 'react'

import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import type { Change } from '@/domain/mutations/types'
import type { Truckload } from '@/domain/types'
import { useAction } from '@/hooks/useAction'
import { useFarm } from '@/hooks/useFarm'
import { previewChanges, submitChanges } from '@/store/changes'
import { confirmAction } from '@/store/useDialogStore'
import { showErrorToast } from '@/utils/toast'

/** The way forward from a blocked correction. */
export function RelogButton({
  load,
  onVoided,
}: {
  load: Truckload
  onVoided: () => void
}): ReactNode {
  const state = useFarm()
  const changes: Change[] = [{ type: 'voidLoad', load, body: { voidReason: 'Logged again' } }]

  async function voidLoad(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Void it and log it again?',
      message:
        "The load is voided now. What you typed becomes a new load, and you can fix the bin's amount before you save it.",
      confirmLabel: 'Void it',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await submitChanges(load.farmId, changes)
    onVoided()
  }

  const voiding = useAction(voidLoad, { onError: showErrorToast })

  if (previewChanges(state, changes).rejection) {
    return <AppText variant="caption">{"To go on, void this bin's later loads first."}</AppText>
  }
  return (
    <Button label="Void it and log it again" variant="secondary" isCompact onPress={voiding.run} />
  )
}
