import type { ReactNode } from 'react'

import { BinDrawing } from '@/components/drawings/BinDrawing'
import type { BinShape } from '@/domain/types'
import { formatBushels } from '@/utils/formatNumber'

import { RESULT_DRAWING_HEIGHT, ResultHero } from '../ResultHero'

type Props = { shape: BinShape; levelFullBu: number | undefined; ratedBu: number | null }

function getCaption({ levelFullBu, ratedBu }: Props): string {
  if (levelFullBu === undefined) return 'Enter the dimensions below'
  if (ratedBu === null) return 'Level full to the eave'
  return `Maker's rating\nLevel full is ${formatBushels(levelFullBu)}`
}

export function CapacityHero(props: Props): ReactNode {
  return (
    <ResultHero
      drawing={<BinDrawing shape={props.shape} height={RESULT_DRAWING_HEIGHT} />}
      label="Capacity"
      bushels={props.ratedBu ?? props.levelFullBu}
      caption={getCaption(props)}
    />
  )
}
