import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import type { GrainType } from '@/domain/types'
import { useAction } from '@/hooks/useAction'
import { useFarm } from '@/hooks/useFarm'
import { submitChanges } from '@/store/changes'
import { confirmAction } from '@/store/useDialogStore'
import { showErrorToast } from '@/utils/toast'

type Props = { grainType: GrainType; onDeleted: () => void }

export function DeleteGrainTypeButton({ grainType, onDeleted }: Props): ReactNode {
  const { farm } = useFarm()

  async function deleteGrainType(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${grainType.name}?`,
      message: "It leaves this farm's list of grains.",
      confirmLabel: 'Delete it',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await submitChanges(farm.id, [{ type: 'deleteGrainType', grainTypeId: grainType.id }])
    onDeleted()
  }

  const deletion = useAction(deleteGrainType, { onError: showErrorToast })

  return (
    <Button label="Delete grain" icon={Trash} variant="secondaryDanger" onPress={deletion.run} />
  )
}
