import type { ReactNode } from 'react'

import { Sheet } from '@/components/overlays/Sheet'
import { findById } from '@/domain/collections'
import { FarmContext, useFarm } from '@/hooks/useFarm'

import { BinDetail } from './detail/BinDetail'

type Props = { binId: string | null; onClose: () => void }

export function BinDetailSheet({ binId, onClose }: Props): ReactNode {
  const state = useFarm()
  const bin = findById(state.bins, binId)
  if (!bin) return null

  return (
    <Sheet onClose={onClose}>
      {/* The sheet renders in a portal, outside this screen's context. */}
      <FarmContext value={state}>
        <BinDetail bin={bin} onClose={onClose} />
      </FarmContext>
    </Sheet>
  )
}
