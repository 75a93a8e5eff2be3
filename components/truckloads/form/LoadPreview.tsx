import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Card } from '@/components/ui/Card'
import { FillBar } from '@/components/ui/FillBar'
import { SplitRow } from '@/components/ui/SplitRow'
import { Colors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'
import { getFillFraction, getFillPct } from '@/domain/bins'
import { findById } from '@/domain/collections'
import { getScaleTicket } from '@/domain/loadAmount'
import type { Bin, Truckload } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { formatWeight } from '@/utils/describeLoad'
import { formatBushels, formatMoisture, formatTenths, formatTestWeight } from '@/utils/formatNumber'
import { getGrainColor } from '@/utils/grainColor'

function describeResult(load: Truckload, bin: Bin, bookBu: number | undefined): string {
  const amount = formatBushels(bin.currentBu)
  if (!load.affectsStock && bin.currentBu === bookBu) {
    return `${bin.name} stays at ${amount}, since its amount was set later`
  }
  if (bin.currentBu === 0) return `${bin.name} will be empty`
  const moisture = bin.moisturePct === null ? '' : ` at ${formatMoisture(bin.moisturePct)}`
  return `${bin.name} will hold ${amount}${moisture}, ${getFillPct(bin)}% full`
}

type Props = { load: Truckload; plannedBin: Bin | undefined; caption?: string }

export function LoadPreview({ load, plannedBin, caption }: Props): ReactNode {
  const { bins, grainTypes } = useFarm()
  if (!plannedBin) return null

  const bookBu = findById(bins, load.binId)?.currentBu
  const ticket = getScaleTicket(load)
  const color = getGrainColor(load.grainType, grainTypes)
  const loadFraction = load.affectsStock ? load.bushels / plannedBin.capacityBu : 0
  const stockFraction = getFillFraction(plannedBin) - (load.direction === 'in' ? loadFraction : 0)

  return (
    <Card accessible tone="success" style={styles.card}>
      <SplitRow>
        <AppText variant="largeFigure" color={Colors.primaryDark}>
          {formatTenths(load.bushels)} bu
        </AppText>
        <AppText variant="caption">
          {ticket && load.testWeightLbPerBu !== null
            ? `${formatWeight(ticket.net, ticket)} ÷ ${formatTestWeight(load.testWeightLbPerBu)}`
            : caption}
        </AppText>
      </SplitRow>
      <FillBar
        segments={[
          { fraction: stockFraction, color },
          { fraction: loadFraction, color, isPlanned: true },
        ]}
      />
      <AppText variant="caption">{describeResult(load, plannedBin, bookBu)}</AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: Spacing.md },
})
