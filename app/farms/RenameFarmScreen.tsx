import type { ReactNode } from 'react'

import { NameForm } from '@/components/form/NameForm'
import { useFarm } from '@/hooks/useFarm'
import { useFarmNavigation } from '@/hooks/useFarmNavigation'
import { submitChanges } from '@/store/changes'

export function RenameFarmScreen(): ReactNode {
  const { farm } = useFarm()
  const { openFarmHome } = useFarmNavigation()

  return (
    <NameForm
      title="Rename farm"
      label="Farm name"
      initialName={farm.name}
      saveLabel="Save farm"
      save={(name) => submitChanges(farm.id, [{ type: 'updateFarm', body: { name } }])}
      onSaved={() => openFarmHome(farm.id)}
    />
  )
}
