import { useNavigation } from '@react-navigation/native'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import type { GrainType } from '@/domain/types'
import { useAction } from '@/hooks/useAction'
import { useFarm } from '@/hooks/useFarm'
import { submitChanges } from '@/store/changes'
import { confirmAction } from '@/store/useDialogStore'
import { showErrorToast } from '@/utils/toast'

export function DeleteGrainTypeButton({ grainType }: { grainType: GrainType }): ReactNode {
  const navigation = useNavigation()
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
    navigation.goBack()
  }

  const deletion = useAction(deleteGrainType, { onError: showErrorToast })

  return (
    <Button label="Delete grain" icon={Trash} variant="secondaryDanger" onPress={deletion.run} />
  )
}
