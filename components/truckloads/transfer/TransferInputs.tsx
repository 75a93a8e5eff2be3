import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'

import { BinSelector } from '@/components/bins/BinSelector'
import { NoBinsState } from '@/components/bins/NoBinsState'
import { AS_USER_EDIT } from '@/components/form/createResolver'
import { NumberField } from '@/components/form/NumberField'
import { WhenField } from '@/components/form/WhenField'
import { AppText } from '@/components/ui/AppText'
import { Card } from '@/components/ui/Card'
import { Columns } from '@/components/ui/Columns'
import { TextButton } from '@/components/ui/TextButton'
import { findById } from '@/domain/collections'
import type { Bin } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { formatBushels, formatFieldValue, formatMoisture } from '@/utils/formatNumber'

import type { TransferFormApi, TransferValues } from './transferForm'

function describeDrying({ name, moisturePct }: Bin): string {
  if (moisturePct === null) return `To record drying, set the moisture of ${name} first.`
  return `It's at ${formatMoisture(moisturePct)} now. If it's dried on the way, the shrink comes off.`
}

type Props = {
  form: TransferFormApi
  values: TransferValues
  source: Bin
  destinations: Bin[]
  plannedDestination: Bin | undefined
}

export function TransferInputs({
  form,
  values,
  source,
  destinations,
  plannedDestination,
}: Props): ReactNode {
  const { control } = form
  const { bins } = useFarm()
  const { errors } = useFormState({ control, name: 'destinationBinId' })

  function changeValue(name: 'destinationBinId' | 'occurredAt', value: string): void {
    form.setValue('isIncludedInAdjustment', null)
    form.setValue(name, value, AS_USER_EDIT)
  }

  if (destinations.length === 0) {
    return (
      <NoBinsState
        title="No bin can take it"
        message="Grain moves to an empty bin, or to one that holds the same grain."
        tutorialId="setting-up-a-bin"
      />
    )
  }

  return (
    <>
      <BinSelector
        title="Move it to which bin?"
        bins={destinations}
        bin={findById(bins, values.destinationBinId)}
        plannedBin={plannedDestination}
        direction="in"
        error={errors.destinationBinId?.message}
        onSelect={(bin) => changeValue('destinationBinId', bin.id)}
      />
      <Card>
        <NumberField control={control} name="bushels" label="Bushels to move" unit="bu" />
        <TextButton
          label={`Move all ${formatBushels(source.currentBu)}`}
          onPress={() => form.setValue('bushels', formatFieldValue(source.currentBu), AS_USER_EDIT)}
        />
        <Columns>
          <NumberField control={control} name="targetMoisturePct" label="Dried to" unit="%" />
          <WhenField
            value={values.occurredAt}
            onChange={(time) => changeValue('occurredAt', time)}
          />
        </Columns>
        <AppText variant="caption">{describeDrying(source)}</AppText>
      </Card>
    </>
  )
}
