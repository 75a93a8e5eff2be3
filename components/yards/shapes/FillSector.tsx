import type { ReactNode } from 'react'

import { MapColors } from '@/constants/mapColors'

import { HalfDisc } from './HalfDisc'
import type { FillLevel } from './shapeStyles'

type Props = { diameter: number; level: FillLevel }

/** A sector made of two half discs: the second extends the first, or covers part of it. */
export function FillSector({ diameter, level: { fraction, color } }: Props): ReactNode {
  if (fraction === 0) return null

  return (
    <>
      <HalfDisc diameter={diameter} color={color} startDegrees={0} />
      {fraction > 0.5 ? (
        <HalfDisc diameter={diameter} color={color} startDegrees={fraction * 360 - 180} />
      ) : (
        <HalfDisc diameter={diameter} color={MapColors.emptyLevel} startDegrees={fraction * 360} />
      )}
    </>
  )
}
