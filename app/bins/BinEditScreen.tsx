import { useState, type ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { BinSetupEditor } from '@/components/bins/setup/BinSetupEditor'
import { createBinSetupValues } from '@/components/bins/setup/binSetupForm'
import { createBinEditChanges } from '@/domain/binSetup'
import { useBin } from '@/hooks/useBin'
import { useFarm } from '@/hooks/useFarm'
import { submitChanges } from '@/store/changes'

export function BinEditScreen({ route }: ScreenProps<'BinEdit'>): ReactNode {
  const { farmId, binId, isFixingCapacity } = route.params
  const state = useFarm()
  const bin = useBin(binId)
  const [initialBin] = useState(bin)

  return (
    <BinSetupEditor
      title={isFixingCapacity ? 'Fix capacity' : 'Edit bin'}
      subtitle={initialBin.name}
      defaultValues={createBinSetupValues(initialBin)}
      bin={bin}
      isFixingCapacity={isFixingCapacity}
      save={(setup) => submitChanges(farmId, createBinEditChanges(state, initialBin, setup))}
    />
  )
}
