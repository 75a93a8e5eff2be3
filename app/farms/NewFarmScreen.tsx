import { randomUUID } from 'expo-crypto'
import { useState, type ReactNode } from 'react'

import { createFarm } from '@/api/farms'
import { BinGroupDrawing } from '@/components/drawings/BinGroupDrawing'
import { NameForm } from '@/components/form/NameForm'
import { HeroCard } from '@/components/ui/HeroCard'
import { useFarmNavigation } from '@/hooks/useFarmNavigation'
import { submitChanges } from '@/store/changes'
import { syncAccount } from '@/store/sync/runner'

export function NewFarmScreen(): ReactNode {
  const { openFarmHome } = useFarmNavigation()
  // One id for every attempt, so a retry after a lost response creates no second farm.
  const [farmId] = useState(randomUUID)

  async function saveFarm(name: string): Promise<void> {
    const farm = await createFarm({ id: farmId, name })
    await syncAccount()
    // The name can have been edited since the attempt that created the farm.
    if (farm.name !== name) await submitChanges(farmId, [{ type: 'updateFarm', body: { name } }])
  }

  return (
    <NameForm
      title="New farm"
      label="Farm name"
      hint="Next you'll add a yard and its bins."
      saveLabel="Save farm"
      save={saveFarm}
      onSaved={() => openFarmHome(farmId)}
    >
      <HeroCard>
        <BinGroupDrawing height={96} />
      </HeroCard>
    </NameForm>
  )
}
