import { zodResolver } from '@hookform/resolvers/zod'
import { randomUUID } from 'expo-crypto'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import type { ScreenProps } from '@/app/navigation/routes'
import { BinSummaryCard } from '@/components/bins/BinSummaryCard'
import { FormScreen } from '@/components/form/FormScreen'
import { BlockSection } from '@/components/truckloads/blocks/BlockSection'
import {
  createTransferValues,
  transferSchema,
  type TransferFields,
} from '@/components/truckloads/transfer/transferForm'
import { TransferInputs } from '@/components/truckloads/transfer/TransferInputs'
import { TransferPreview } from '@/components/truckloads/transfer/TransferPreview'
import { findById, removeById } from '@/domain/collections'
import { addInclusionAnswer } from '@/domain/inclusion'
import { getBinsForGrain } from '@/domain/intake'
import type { Change } from '@/domain/mutations/types'
import { useBin } from '@/hooks/useBin'
import { useChangePreview } from '@/hooks/useChangePreview'
import { useFailedMutation } from '@/hooks/useFailedMutation'
import { useFarm } from '@/hooks/useFarm'
import { useFormSave } from '@/hooks/useFormSave'
import { useFormValues } from '@/hooks/useFormValues'
import { submitChanges } from '@/store/changes'

export function TransferScreen({ route }: ScreenProps<'Transfer'>): ReactNode {
  const { farmId, binId, failedMutationId } = route.params
  const source = useBin(binId)
  const { bins } = useFarm()
  const destinations = getBinsForGrain(removeById(bins, binId), source.grainType)
  const failedMutation = useFailedMutation(failedMutationId)
  const failedBody = failedMutation?.type === 'createTransfer' ? failedMutation.body : undefined
  const [ids] = useState(() => ({
    id: failedBody?.id ?? randomUUID(),
    destinationLoadId: randomUUID(),
  }))

  function createChanges({ isIncludedInAdjustment, ...fields }: TransferFields): Change[] {
    // A move that is already counted took what the source held before its amount was set.
    const grainType = isIncludedInAdjustment ? null : (failedBody?.grainType ?? source.grainType)
    const occurredAt = fields.occurredAt ?? new Date().toISOString()
    const body = { ...ids, ...fields, grainType, occurredAt }
    return [
      addInclusionAnswer({ type: 'createTransfer', binId, body }, isIncludedInAdjustment, bins),
    ]
  }

  const form = useForm({
    resolver: zodResolver(transferSchema),
    defaultValues: createTransferValues(failedBody),
  })
  const values = useFormValues(form)
  const destination = findById(destinations, values.destinationBinId)
  const preview = useChangePreview(transferSchema.safeParse(values).data, createChanges)
  const submission = useFormSave(form, (fields) =>
    submitChanges(farmId, createChanges(fields), failedMutationId),
  )

  return (
    <FormScreen
      title="Move grain"
      subtitle={destination ? `From ${source.name} to ${destination.name}` : `From ${source.name}`}
      saveLabel="Save move"
      submission={submission}
      rejection={preview.rejection}
      isSaveDisabled={destinations.length === 0}
    >
      <BinSummaryCard bin={source} plannedBin={preview.findBin(binId)} />
      <TransferInputs
        form={form}
        values={values}
        source={source}
        destinations={destinations}
        plannedDestination={preview.findBin(values.destinationBinId)}
      />
      <TransferPreview destinationLoadId={ids.destinationLoadId} preview={preview} />
      <BlockSection
        rejection={preview.rejection}
        binIds={[binId, values.destinationBinId]}
        values={values}
        onAnswerIncluded={(isIncluded) => form.setValue('isIncludedInAdjustment', isIncluded)}
      />
    </FormScreen>
  )
}
