import type { ReactNode } from 'react'

import { BinDrawing } from '@/components/drawings/BinDrawing'
import { getFillFraction } from '@/domain/bins'
import type { Bin } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { getGrainColor } from '@/utils/grainColor'

type Props = {
  bin: Bin
  /** The bin as it will be after a load that is being entered. */
  plannedBin?: Bin
  height: number
}

export function BinLevelDrawing({ bin, plannedBin, height }: Props): ReactNode {
  const { grainTypes } = useFarm()
  const fractions = [bin, plannedBin ?? bin].map(getFillFraction)

  return (
    <BinDrawing
      shape={bin.shape}
      height={height}
      fillFraction={Math.min(...fractions)}
      plannedFraction={plannedBin && Math.max(...fractions)}
      grainColor={getGrainColor(plannedBin?.grainType ?? bin.grainType, grainTypes)}
    />
  )
}
