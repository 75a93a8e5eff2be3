import type { ReactNode } from 'react'

import { PendingBadge } from '@/components/sync/PendingBadge'
import { RowFigure } from '@/components/ui/RowFigure'
import type { Truckload } from '@/domain/types'
import { formatLoadAmount } from '@/utils/describeLoad'

export function LoadFigure({ load, caption }: { load: Truckload; caption?: string }): ReactNode {
  const isVoided = load.status === 'voided'

  return (
    <RowFigure
      figure={formatLoadAmount(load)}
      caption={load.isPending || isVoided ? undefined : caption}
      badge={load.isPending && <PendingBadge />}
      isStruck={isVoided}
    />
  )
}
