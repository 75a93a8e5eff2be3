import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { Notice } from '@/components/ui/Notice'
import { findById } from '@/domain/collections'
import type { RejectionReason } from '@/domain/rejection'
import type { Bin, Truckload } from '@/domain/types'
import type { ChangePreview } from '@/hooks/useChangePreview'
import { useFarm } from '@/hooks/useFarm'
import { describeRejection } from '@/utils/describeError'
import { formatBushels } from '@/utils/formatNumber'

const STOCK_CAUSES: Partial<Record<RejectionReason, string>> = {
  overCapacity: 'The bin no longer has room for this grain',
  insufficientStock: 'Some of this grain has already left the bin',
  grainMismatch: 'The bin has taken another grain since',
}

export function VoidEffect({
  load,
  preview,
}: {
  load: Truckload
  preview: ChangePreview
}): ReactNode {
  const { bins } = useFarm()

  function describeEffect(plannedBin: Bin): string {
    const { id, name, currentBu } = plannedBin
    if (currentBu === findById(bins, id)?.currentBu) {
      return `${name} stays at ${formatBushels(currentBu)}, since its amount was set after this.`
    }
    return currentBu === 0
      ? `${name} will be empty.`
      : `${name} will hold ${formatBushels(currentBu)}.`
  }

  if (preview.rejection) {
    const { title, message } = describeRejection(preview.rejection)
    const stockCause = STOCK_CAUSES[preview.rejection.reason]
    const advice = stockCause ? 'Void or correct the later loads first.' : message
    return (
      <Notice
        tone="danger"
        icon={TriangleAlert}
        title="This can't be voided"
        message={`${stockCause ?? title}. ${advice}`}
      />
    )
  }

  const plannedBins = [load.binId, load.transferCounterpart?.binId ?? null].flatMap(
    (binId) => preview.findBin(binId) ?? [],
  )

  return (
    <Notice
      tone="info"
      icon={Info}
      title={plannedBins.map(describeEffect).join(' ')}
      message={`The ${load.transferId ? 'move' : 'load'} stays in the log, struck out, with your reason.`}
    />
  )
}
