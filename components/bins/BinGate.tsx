import type { ReactNode } from 'react'

import { UnavailableScreen } from '@/components/ui/UnavailableScreen'
import { findById } from '@/domain/collections'
import { useFarm } from '@/hooks/useFarm'

/** Closes a screen that is about one bin when that bin is deleted. */
export function BinGate({ binId, children }: { binId: string; children: ReactNode }): ReactNode {
  const { bins } = useFarm()
  if (findById(bins, binId)) return children

  return (
    <UnavailableScreen
      title="This bin was deleted"
      message="Its past loads are still in the log."
    />
  )
}
