import { randomUUID } from 'expo-crypto'
import { useState, type ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { NoBinsState } from '@/components/bins/NoBinsState'
import { LoadEditor } from '@/components/truckloads/form/LoadEditor'
import { createLoadValues, createNewLoadValues } from '@/components/truckloads/form/loadFormValues'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { findById } from '@/domain/collections'
import { createLoadChanges } from '@/domain/loadChanges'
import { useFailedMutation } from '@/hooks/useFailedMutation'
import { useFarm } from '@/hooks/useFarm'
import { useLastLoad } from '@/hooks/useLastLoad'
import { usePreferencesStore } from '@/store/usePreferencesStore'

export function NewLoadScreen({ route }: ScreenProps<'NewLoad'>): ReactNode {
  const { initialBinId, direction, isRepeat = false, failedMutationId } = route.params
  const state = useFarm()
  const lastLoad = useLastLoad()
  const weightUnit = usePreferencesStore((preferences) => preferences.weightUnit)
  const failedMutation = useFailedMutation(failedMutationId)
  const failedLoad =
    failedMutation?.type === 'createLoad'
      ? { ...failedMutation.body, binId: failedMutation.binId }
      : undefined
  const [ids] = useState(() => ({
    loadId: failedLoad?.id ?? randomUUID(),
    overflowLoadId: randomUUID(),
  }))

  if (state.bins.length === 0) {
    return (
      <Screen>
        <ScreenHeader title="New load" subtitle={state.farm.name} />
        <ScreenContent>
          <NoBinsState
            title="Add a bin first"
            message="Every load goes into or out of a bin."
            tutorialId="setting-up-a-bin"
          />
        </ScreenContent>
      </Screen>
    )
  }

  const onlyBin = state.bins.length === 1 ? state.bins[0] : undefined
  const bin = findById(state.bins, initialBinId ?? lastLoad?.binId) ?? onlyBin
  const defaultValues = failedLoad
    ? createLoadValues(failedLoad, weightUnit)
    : createNewLoadValues({ bin, direction, lastLoad, isRepeat }, weightUnit)

  return (
    <LoadEditor
      title={failedLoad ? 'Edit load' : 'New load'}
      defaultValues={defaultValues}
      ids={ids}
      createChanges={(draft) => createLoadChanges(state, ids, draft, failedLoad)}
      failedMutationId={failedMutationId}
      focusesAmount={!isRepeat && !failedLoad}
    />
  )
}
