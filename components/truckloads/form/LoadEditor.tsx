import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { createResolver } from '@/components/form/createResolver'
import { FooterSummary } from '@/components/form/FooterSummary'
import { FormScreen } from '@/components/form/FormScreen'
import { Card } from '@/components/ui/Card'
import { sumDecimals } from '@/domain/decimal'
import type { LoadDraft, LoadIds } from '@/domain/loadChanges'
import type { Change } from '@/domain/mutations/types'
import type { Truckload } from '@/domain/types'
import { useChangePreview } from '@/hooks/useChangePreview'
import { useFarm } from '@/hooks/useFarm'
import { useFormSave } from '@/hooks/useFormSave'
import { useFormValues } from '@/hooks/useFormValues'
import { submitChanges } from '@/store/changes'
import { updatePreferences } from '@/store/usePreferencesStore'
import { summarizeLoads } from '@/utils/describeLoad'
import { showToast } from '@/utils/toast'

import { AmountFields } from './AmountFields'
import { DetailFields } from './DetailFields'
import { getLoadSchema } from './loadFormSchema'
import type { LoadFormValues } from './loadFormValues'
import { LoadOutcome } from './LoadOutcome'
import { OptionalFields } from './OptionalFields'
import { TargetFields } from './TargetFields'

/** Records what the next load and Repeat start from. `loads` has two parts after a split. */
function rememberLoad(loads: Truckload[], { amount }: LoadDraft): void {
  const [load, overflowLoad] = loads
  const bushels = sumDecimals(loads.map((part) => part.bushels))
  updatePreferences({
    lastSavedLoadId: (overflowLoad ?? load)?.id,
    ...(overflowLoad && { lastSplit: { ...amount, bushels, id: overflowLoad.id } }),
  })
}

type Props = {
  title: string
  defaultValues: LoadFormValues
  /** The ids that `createChanges` gives its loads. */
  ids: LoadIds
  createChanges: (draft: LoadDraft) => Change[]
  failedMutationId?: string
  /** A correction keeps the load's direction, bin and grain. */
  isCorrection?: boolean
  correctionRemedy?: ReactNode
  focusesAmount?: boolean
  /** Shown above the fields. */
  children?: ReactNode
}

export function LoadEditor({
  title,
  defaultValues,
  ids,
  createChanges,
  failedMutationId,
  isCorrection = false,
  correctionRemedy,
  focusesAmount = false,
  children,
}: Props): ReactNode {
  const { farm } = useFarm()
  const form = useForm({ resolver: createResolver(getLoadSchema), defaultValues })
  const values = useFormValues(form)
  const draft = getLoadSchema(values).safeParse(values).data
  const preview = useChangePreview(draft, createChanges)
  const loads = Object.values(ids).flatMap((loadId) => preview.findLoad(loadId) ?? [])

  const submission = useFormSave(form, async (savedDraft) => {
    await submitChanges(farm.id, createChanges(savedDraft), failedMutationId)
    if (!isCorrection && !failedMutationId) rememberLoad(loads, savedDraft)
    showToast('success', isCorrection ? 'Load corrected' : 'Load saved', summarizeLoads(loads))
  })

  return (
    <FormScreen
      title={title}
      subtitle={farm.name}
      saveLabel={isCorrection ? 'Save correction' : 'Save load'}
      submission={submission}
      rejection={preview.rejection}
      footerNote={<FooterSummary text={summarizeLoads(loads)} />}
    >
      {children}
      {!isCorrection && (
        <TargetFields form={form} values={values} plannedBin={preview.findBin(values.binId)} />
      )}
      <Card>
        <AmountFields
          form={form}
          values={values}
          rejection={preview.rejection}
          autoFocus={focusesAmount}
        />
        <DetailFields form={form} values={values} hasGrainField={!isCorrection} />
      </Card>
      {draft && (
        <LoadOutcome
          form={form}
          draft={draft}
          loads={loads}
          preview={preview}
          isCorrection={isCorrection}
          correctionRemedy={correctionRemedy}
        />
      )}
      <OptionalFields form={form} values={values} />
    </FormScreen>
  )
}
