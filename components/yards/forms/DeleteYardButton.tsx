import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import type { Yard } from '@/domain/types'
import { useFarmNavigation } from '@/hooks/useFarmNavigation'
import { useDeletion } from '@/hooks/yards/useDeletion'

export function DeleteYardButton({ yard }: { yard: Yard }): ReactNode {
  const { openFarmHome } = useFarmNavigation()
  const requestDeletion = useDeletion()

  function deleteYard(): void {
    requestDeletion({
      change: { type: 'deleteYard', yardId: yard.id, name: yard.name },
      message:
        "Its map and bins are removed for everyone. Past loads stay in the log. This can't be undone.",
      remedy: { label: 'Show its bins', onSelect: () => openFarmHome(yard.farmId, yard.id) },
      onDeleted: () => openFarmHome(yard.farmId),
    })
  }

  return <Button label="Delete yard" variant="secondaryDanger" icon={Trash} onPress={deleteYard} />
}
