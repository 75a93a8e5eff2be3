import { randomUUID } from 'expo-crypto'
import { useState, type ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { RelogButton } from '@/components/truckloads/blocks/RelogButton'
import { LoadEditor } from '@/components/truckloads/form/LoadEditor'
import { createLoadValues } from '@/components/truckloads/form/loadFormValues'
import { LoadSummaryCard } from '@/components/truckloads/LoadSummaryCard'
import { NO_WEIGHTS } from '@/domain/loadAmount'
import { createCorrectionChange, createLoadChanges, type LoadDraft } from '@/domain/loadChanges'
import type { Change } from '@/domain/mutations/types'
import { useFailedMutation } from '@/hooks/useFailedMutation'
import { useFarm } from '@/hooks/useFarm'
import { usePreferencesStore } from '@/store/usePreferencesStore'

export function CorrectLoadScreen({ route }: ScreenProps<'CorrectLoad'>): ReactNode {
  const { load, failedMutationId } = route.params
  const state = useFarm()
  const weightUnit = usePreferencesStore((preferences) => preferences.weightUnit)
  const failedMutation = useFailedMutation(failedMutationId)
  const failedBody = failedMutation?.type === 'correctLoad' ? failedMutation.body : undefined
  const fields = failedBody ? { ...load, ...NO_WEIGHTS, ...failedBody } : load
  const [ids] = useState(() => ({
    loadId: failedBody?.id ?? randomUUID(),
    overflowLoadId: randomUUID(),
  }))
  // Once the original is voided, the same input is a new load, which has more remedies.
  const [isVoided, setIsVoided] = useState(false)

  function createChanges(draft: LoadDraft): Change[] {
    if (isVoided) return createLoadChanges(state, ids, draft, load)
    return [createCorrectionChange(state, load, ids.loadId, draft)]
  }

  return (
    <LoadEditor
      title={isVoided ? 'Log it again' : 'Correct load'}
      defaultValues={createLoadValues(fields, weightUnit)}
      ids={ids}
      createChanges={createChanges}
      failedMutationId={failedMutationId}
      isCorrection={!isVoided}
      correctionRemedy={<RelogButton load={load} onVoided={() => setIsVoided(true)} />}
    >
      {!isVoided && <LoadSummaryCard load={load} />}
    </LoadEditor>
  )
}
