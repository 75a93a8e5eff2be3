import type { ReactNode } from 'react'

import { subtractDecimals } from '@/domain/decimal'
import type { ChangePreview } from '@/hooks/useChangePreview'
import { formatBushels } from '@/utils/formatNumber'

import { LoadPreview } from '../form/LoadPreview'

type Props = { destinationLoadId: string; preview: ChangePreview }

export function TransferPreview({ destinationLoadId, preview }: Props): ReactNode {
  const loadIn = preview.findLoad(destinationLoadId)
  if (!loadIn?.transferCounterpart) return null
  const shrinkBu = subtractDecimals(loadIn.transferCounterpart.bushels, loadIn.bushels)

  return (
    <LoadPreview
      load={loadIn}
      plannedBin={preview.findBin(loadIn.binId)}
      caption={shrinkBu > 0 ? `after ${formatBushels(shrinkBu)} of shrink` : undefined}
    />
  )
}
