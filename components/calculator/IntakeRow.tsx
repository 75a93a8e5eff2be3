import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { FillBar } from '@/components/ui/FillBar'
import { PressableScale } from '@/components/ui/PressableScale'
import { SplitRow } from '@/components/ui/SplitRow'
import { Spacing } from '@/constants/layout'
import { getFillFraction } from '@/domain/bins'
import type { BinIntake } from '@/domain/intake'
import { useFarm } from '@/hooks/useFarm'
import { describeContents } from '@/utils/describeBin'
import { formatBushels, formatNumber } from '@/utils/formatNumber'
import { getGrainColor } from '@/utils/grainColor'

type Props = {
  intake: BinIntake
  hasPlan: boolean /** The grain that is coming in, if one is chosen. */
  grainName: string | undefined
  onPress: () => void
}

export function IntakeRow({
  intake: { bin, availableBu, plannedBu },
  hasPlan,
  grainName,
  onPress,
}: Props): ReactNode {
  const { grainTypes } = useFarm()
  const color = getGrainColor(bin.grainType ?? grainName ?? null, grainTypes)

  return (
    <PressableScale onPress={onPress} style={styles.row}>
      <SplitRow>
        <AppText variant="row">{bin.name}</AppText>
        <AppText variant="figure">{formatBushels(availableBu)} free</AppText>
      </SplitRow>
      {/* The key keeps a recycled row from easing from another bin's level. */}
      <FillBar
        key={bin.id}
        segments={[
          { fraction: getFillFraction(bin), color },
          { fraction: plannedBu / bin.capacityBu, color, isPlanned: true },
        ]}
      />
      <SplitRow>
        <AppText variant="caption">
          {describeContents(bin)} · {formatNumber(bin.currentBu)} of {formatBushels(bin.capacityBu)}
        </AppText>
        {hasPlan && (
          <AppText variant="caption">
            {plannedBu > 0 ? `add ${formatNumber(plannedBu)}` : 'not needed'}
          </AppText>
        )}
      </SplitRow>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  row: { gap: Spacing.xs, paddingVertical: Spacing.md },
})
