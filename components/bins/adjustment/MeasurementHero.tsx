import type { ReactNode } from 'react'

import { subtractDecimals } from '@/domain/decimal'
import { calculateMeasuredBushels, type Measurement } from '@/domain/measurement'
import type { Bin } from '@/domain/types'
import { formatBushels } from '@/utils/formatNumber'

import { BinLevelDrawing } from '../BinLevelDrawing'
import { RESULT_DRAWING_HEIGHT, ResultHero } from '../ResultHero'

function compareWithBook(bookBu: number, measuredBu = bookBu): string {
  const differenceBu = subtractDecimals(measuredBu, bookBu)
  if (differenceBu === 0) return `The book says ${formatBushels(bookBu)}`
  const comparison = differenceBu > 0 ? 'more' : 'less'
  return `${formatBushels(Math.abs(differenceBu))} ${comparison} than the ${formatBushels(bookBu)} on the book`
}

type Props = { bin: Bin; measuredBin: Bin | undefined; measurement: Measurement | undefined }

export function MeasurementHero({ bin, measuredBin, measurement }: Props): ReactNode {
  const measuredBu = measurement && calculateMeasuredBushels(bin, measurement)

  return (
    <ResultHero
      drawing={<BinLevelDrawing bin={measuredBin ?? bin} height={RESULT_DRAWING_HEIGHT} />}
      label="Measured"
      bushels={measuredBu}
      caption={compareWithBook(bin.currentBu, measuredBu)}
    />
  )
}
