import type { ReactNode } from 'react'
import Svg, { Path } from 'react-native-svg'

import { AppText } from '@/components/ui/AppText'
import { BushelFigure } from '@/components/ui/BushelFigure'
import { HeroCard } from '@/components/ui/HeroCard'
import { SplitRow } from '@/components/ui/SplitRow'
import { Colors } from '@/constants/colors'
import { createStockSeries, type StockPoint } from '@/domain/stockSeries'
import type { Bin, LedgerEntry } from '@/domain/types'
import { formatDay } from '@/utils/formatDate'
import { formatBushels } from '@/utils/formatNumber'

const WIDTH = 300
const HEIGHT = 100
// The current amount keeps a visible step at the right edge, however new it is.
const TIME_AXIS_WIDTH = 285

function createStepPath(
  points: StockPoint[],
  startTime: number,
  endTime: number,
  maxBu: number,
): string {
  const duration = Math.max(1, endTime - startTime)
  const steps = points.map(({ time, bushels }) => {
    const x = Math.min(1, (time - startTime) / duration) * TIME_AXIS_WIDTH
    return `H${x}V${HEIGHT * (1 - Math.min(1, bushels / maxBu))}`
  })
  return `M0 ${HEIGHT}${steps.join('')}H${WIDTH}`
}

type Props = { bin: Bin; entries: LedgerEntry[]; now: Date }

export function StockChart({ bin, entries, now }: Props): ReactNode {
  const series = createStockSeries(entries)
  const [firstPoint] = series
  if (!firstPoint) return null

  const points = [...series, { time: Infinity, bushels: bin.currentBu }]
  const path = createStepPath(points, firstPoint.time, now.getTime(), bin.capacityBu)

  return (
    <HeroCard>
      <AppText variant="overline" color={Colors.heroCaption}>
        Amount over time
      </AppText>
      <SplitRow>
        <BushelFigure bushels={bin.currentBu} isOnHero />
        <AppText variant="heroCaption">Full at {formatBushels(bin.capacityBu)}</AppText>
      </SplitRow>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`-1 -1 ${WIDTH + 2} ${HEIGHT + 2}`}
        preserveAspectRatio="none"
      >
        <Path d={`M0 0H${WIDTH}`} stroke={Colors.heroCaption} strokeDasharray="4 5" opacity={0.6} />
        <Path d={`${path}V${HEIGHT}Z`} fill={Colors.lime} opacity={0.2} />
        <Path d={path} fill="none" stroke={Colors.lime} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      <SplitRow>
        <AppText variant="heroCaption">{formatDay(new Date(firstPoint.time), now)}</AppText>
        <AppText variant="heroCaption">Now</AppText>
      </SplitRow>
    </HeroCard>
  )
}
