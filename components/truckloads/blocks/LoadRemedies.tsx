import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { getAvailableBu } from '@/domain/bins'
import { sumDecimals } from '@/domain/decimal'
import { getBinsForGrain } from '@/domain/intake'
import type { LoadDraft } from '@/domain/loadChanges'
import type { Rejection } from '@/domain/rejection'
import type { Bin } from '@/domain/types'
import { useBinActions } from '@/hooks/useBinActions'
import { useBinPicker } from '@/hooks/useBinPicker'
import { useFarm } from '@/hooks/useFarm'
import { formatBushels } from '@/utils/formatNumber'

import { changeLoadBin } from '../form/loadFormEdits'
import type { LoadFormApi } from '../form/loadFormSchema'

type Props = { form: LoadFormApi; draft: LoadDraft; bin: Bin; rejection: Rejection }

export function LoadRemedies({ form, draft, bin, rejection }: Props): ReactNode {
  const { bins } = useFarm()
  const pickBin = useBinPicker()
  const { confirmStock, markEmpty } = useBinActions(bin)
  const { reason, overflowBu = 0, shortfallBu = 0 } = rejection
  const isFull = getAvailableBu(bin) === 0
  const binsWithRoom = getBinsForGrain(bins, draft.grainType).filter(
    (candidate) => candidate.id !== bin.id && getAvailableBu(candidate) >= overflowBu,
  )

  function placeOverflow(): void {
    pickBin({
      title: `Where does ${formatBushels(overflowBu)} go?`,
      bins: binsWithRoom,
      direction: 'in',
      onSelect: (otherBin) =>
        isFull ? changeLoadBin(form, otherBin) : form.setValue('overflowBinId', otherBin.id),
    })
  }

  function markEmptyBeforeLoad(): Promise<void> {
    form.setValue('isIncludedInAdjustment', false)
    return markEmpty()
  }

  function raiseStockToLoad(): Promise<void> {
    form.setValue('isIncludedInAdjustment', false)
    const currentBu = sumDecimals([bin.currentBu, shortfallBu])
    return confirmStock(
      { currentBu, grainType: draft.grainType, moisturePct: bin.moisturePct },
      {
        title: `Did this load empty ${bin.name}?`,
        message: `The bin is set to ${formatBushels(currentBu)} right away. Then save the load to leave it empty.`,
        confirmLabel: 'Set the amount',
      },
    )
  }

  const remedies = [
    reason === 'overCapacity' &&
      binsWithRoom.length > 0 && {
        label: isFull ? 'Put it in another bin' : 'Put the rest in another bin',
        onPress: placeOverflow,
      },
    reason === 'grainMismatch' &&
      draft.direction === 'in' && { label: `Mark ${bin.name} empty`, onPress: markEmptyBeforeLoad },
    reason === 'insufficientStock' && {
      label: 'This load emptied the bin',
      onPress: raiseStockToLoad,
    },
  ]
  const remedy = remedies.find((candidate) => candidate !== false)

  return remedy && <Button {...remedy} variant="secondary" isCompact />
}
