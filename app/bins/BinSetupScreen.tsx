import { randomUUID } from 'expo-crypto'
import type { ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { BinSetupEditor } from '@/components/bins/setup/BinSetupEditor'
import { createBinSetupValues } from '@/components/bins/setup/binSetupForm'
import { getNextBinName } from '@/domain/bins'
import { createElementSetupChanges, createNewBinChanges, type BinSetup } from '@/domain/binSetup'
import { findById } from '@/domain/collections'
import { SHAPE_BY_KIND } from '@/domain/footprint'
import { useFarm } from '@/hooks/useFarm'
import { submitChanges } from '@/store/changes'

export function BinSetupScreen({ route }: ScreenProps<'BinSetup'>): ReactNode {
  const { farmId, yardId, elementId } = route.params
  const state = useFarm()
  const element = findById(state.layoutElements, elementId)

  function saveSetup(setup: BinSetup): Promise<void> {
    const ids = { yardId, elementId: element?.id ?? randomUUID(), binId: randomUUID() }
    const createChanges = element ? createElementSetupChanges : createNewBinChanges
    return submitChanges(farmId, createChanges(state, ids, setup))
  }

  return (
    <BinSetupEditor
      title="Set up bin"
      subtitle={findById(state.yards, yardId)?.name}
      defaultValues={createBinSetupValues({
        name: getNextBinName(state.bins),
        shape: (element && SHAPE_BY_KIND[element.kind]) ?? 'roundFlat',
        unit: state.bins.at(-1)?.unit ?? 'ft',
      })}
      save={saveSetup}
    />
  )
}
