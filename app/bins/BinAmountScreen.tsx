import { zodResolver } from '@hookform/resolvers/zod'
import { randomUUID } from 'expo-crypto'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import type { ScreenProps } from '@/app/navigation/routes'
import {
  amountSchema,
  createAmountChange,
  createAmountValues,
} from '@/components/bins/adjustment/amountForm'
import { StockChangeSummary } from '@/components/bins/adjustment/StockChangeSummary'
import { StockNotices } from '@/components/bins/adjustment/StockNotices'
import { UnsavedAdjustment } from '@/components/bins/adjustment/UnsavedAdjustment'
import { BinSummaryCard } from '@/components/bins/BinSummaryCard'
import { FormScreen } from '@/components/form/FormScreen'
import { GrainField } from '@/components/form/GrainField'
import { NumberField } from '@/components/form/NumberField'
import { Card } from '@/components/ui/Card'
import { Columns } from '@/components/ui/Columns'
import type { Change } from '@/domain/mutations/types'
import type { Stock } from '@/domain/stock'
import { useBin } from '@/hooks/useBin'
import { useChangePreview } from '@/hooks/useChangePreview'
import { useFailedMutation } from '@/hooks/useFailedMutation'
import { useFormSave } from '@/hooks/useFormSave'
import { useFormValues } from '@/hooks/useFormValues'
import { submitChanges } from '@/store/changes'

export function BinAmountScreen({ route }: ScreenProps<'BinAmount'>): ReactNode {
  const { farmId, binId, isBeforeLoad, failedMutationId } = route.params
  const bin = useBin(binId)
  const failedMutation = useFailedMutation(failedMutationId)
  const failedBody = failedMutation?.type === 'createAdjustment' ? failedMutation.body : undefined
  const [entryId] = useState(() => failedBody?.id ?? randomUUID())
  const [expectedBu] = useState(failedBody?.expectedCurrentBu ?? bin.currentBu)

  function createChanges(stock: Stock): Change[] {
    return [createAmountChange(entryId, bin, stock)]
  }

  const form = useForm({
    resolver: zodResolver(amountSchema),
    // Unedited fields follow the book, so saving cannot undo another member's change to them.
    values: createAmountValues(bin, failedBody),
    resetOptions: { keepDirty: true, keepDirtyValues: true },
  })
  const stock = amountSchema.safeParse(useFormValues(form)).data
  const preview = useChangePreview(stock, createChanges)
  const submission = useFormSave(form, (values) =>
    submitChanges(farmId, createChanges(values), failedMutationId),
  )

  return (
    <FormScreen
      title={isBeforeLoad ? 'Fix bin amount' : "Set what's in the bin"}
      subtitle={bin.name}
      saveLabel="Save amount"
      submission={submission}
      rejection={preview.rejection}
      footerNote={<StockChangeSummary bin={bin} expectedBu={expectedBu} />}
    >
      <BinSummaryCard bin={bin} plannedBin={preview.findBin(binId)} />
      <Card>
        {failedBody && <UnsavedAdjustment adjustment={failedBody} />}
        <NumberField
          control={form.control}
          name="currentBu"
          label={isBeforeLoad ? 'Amount without this load' : 'Amount in the bin'}
          unit="bu"
          hint={isBeforeLoad ? 'Count all loads except this one. You save it next.' : undefined}
          isInvalid={preview.rejection !== undefined}
          autoFocus={!failedBody}
        />
        <Columns>
          <GrainField control={form.control} name="grainType" />
          <NumberField control={form.control} name="moisturePct" label="Moisture" unit="%" />
        </Columns>
      </Card>
      <StockNotices bin={bin} expectedBu={expectedBu} rejection={preview.rejection} />
    </FormScreen>
  )
}
