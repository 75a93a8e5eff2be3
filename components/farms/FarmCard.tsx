import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Badge } from '@/components/ui/Badge'
import { BushelFigure } from '@/components/ui/BushelFigure'
import { Card } from '@/components/ui/Card'
import { FillBar } from '@/components/ui/FillBar'
import { PressableScale } from '@/components/ui/PressableScale'
import { SplitRow } from '@/components/ui/SplitRow'
import { Spacing } from '@/constants/layout'
import { calculateStorageTotal, groupByGrain, roundFarmTotal } from '@/domain/totals'
import type { FarmState } from '@/domain/types'
import { formatCount, joinDetails } from '@/utils/formatText'
import { getGrainColor } from '@/utils/grainColor'

import { GrainLegend } from './GrainLegend'
import { RoleBadge } from './RoleBadge'

export function FarmCard({ state, onPress }: { state: FarmState; onPress: () => void }): ReactNode {
  const { farm, permissions, bins, yards, grainTypes } = state
  const total = calculateStorageTotal(bins)
  const groups = groupByGrain(bins)
  const segments = groups.map(({ grainType, bushels }) => ({
    fraction: bushels / total.capacityBu,
    color: getGrainColor(grainType, grainTypes),
  }))

  return (
    <PressableScale onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <AppText variant="section" style={styles.name}>
            {farm.name}
          </AppText>
          <View style={styles.badges}>
            {permissions.isReadOnly && <Badge label="Read-only" tone="warning" />}
            <RoleBadge role={permissions.role} />
          </View>
        </View>
        <SplitRow>
          <BushelFigure bushels={roundFarmTotal(total.currentBu)} />
          <AppText variant="caption">
            {joinDetails([formatCount(bins.length, 'bin'), formatCount(yards.length, 'yard')])}
          </AppText>
        </SplitRow>
        <FillBar segments={segments} />
        <GrainLegend grainNames={groups.map((group) => group.grainType)} grainTypes={grainTypes} />
      </Card>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: Spacing.sm,
  },
  name: { flexBasis: '45%', flexGrow: 1 },
  badges: { flexDirection: 'row', gap: Spacing.xs },
})
