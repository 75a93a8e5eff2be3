import { randomUUID } from 'expo-crypto'
import { useState, type ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { LoadEditor } from '@/components/truckloads/form/LoadEditor'
import { createLoadValues } from '@/components/truckloads/form/loadFormValues'
import { LoadSummaryCard } from '@/components/truckloads/LoadSummaryCard'
import { NO_WEIGHTS } from '@/domain/loadAmount'
import { createCorrectionChange } from '@/domain/loadChanges'
import { useFailedMutation } from '@/hooks/useFailedMutation'
import { useFarm } from '@/hooks/useFarm'
import { usePreferencesStore } from '@/store/usePreferencesStore'

export function CorrectLoadScreen({ route }: ScreenProps<'CorrectLoad'>): ReactNode {
  const { load, failedMutationId } = route.params
  const state = useFarm()
  const weightUnit = usePreferencesStore((preferences) => preferences.weightUnit)
  const failedMutation = useFailedMutation(failedMutationId)
  const failedBody = failedMutation?.type === 'correctLoad' ? failedMutation.body : undefined
  const [replacementId] = useState(() => failedBody?.id ?? randomUUID())
  const fields = failedBody ? { ...load, ...NO_WEIGHTS, ...failedBody } : load

  return (
    <LoadEditor
      title="Correct load"
      defaultValues={createLoadValues(fields, weightUnit)}
      loadIds={[replacementId]}
      createChanges={(draft) => [createCorrectionChange(state, load, replacementId, draft)]}
      failedMutationId={failedMutationId}
      isCorrection
    >
      <LoadSummaryCard load={load} />
    </LoadEditor>
  )
}
