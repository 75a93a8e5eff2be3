import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { BushelFigure } from '@/components/ui/BushelFigure'
import { ColorDot } from '@/components/ui/ColorDot'
import { FillBar } from '@/components/ui/FillBar'
import { HeroCard } from '@/components/ui/HeroCard'
import { HeroFacts } from '@/components/ui/HeroFacts'
import { Colors } from '@/constants/colors'
import { Radius, Spacing } from '@/constants/layout'
import { getAvailableBu, getFillFraction, getFillPct } from '@/domain/bins'
import type { Bin } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { useScreenSize } from '@/hooks/useScreenSize'
import { describeContents } from '@/utils/describeBin'
import { formatBushels, formatMoisture, formatTestWeight } from '@/utils/formatNumber'
import { getGrainColor } from '@/utils/grainColor'

import { BinLevelDrawing } from '../BinLevelDrawing'

const NO_VALUE = '—'

export function BinHero({ bin }: { bin: Bin }): ReactNode {
  const { grainTypes } = useFarm()
  const { isNarrow } = useScreenSize()

  return (
    <HeroCard>
      <View style={styles.summary}>
        <BinLevelDrawing bin={bin} height={isNarrow ? 88 : 148} />
        <View style={styles.amount}>
          <View style={styles.grainPill}>
            <ColorDot color={getGrainColor(bin.grainType, grainTypes)} />
            <AppText variant="badge" style={styles.grainName}>
              {describeContents(bin)}
            </AppText>
          </View>
          <View>
            <BushelFigure bushels={bin.currentBu} isOnHero />
            <AppText variant="heroCaption">of {formatBushels(bin.capacityBu)} capacity</AppText>
          </View>
          <FillBar isOnHero segments={[{ fraction: getFillFraction(bin), color: Colors.lime }]} />
          <AppText variant="heroCaption">{getFillPct(bin)}% full</AppText>
        </View>
      </View>
      <HeroFacts
        facts={{
          Moisture: bin.moisturePct === null ? NO_VALUE : formatMoisture(bin.moisturePct),
          'Room left': formatBushels(getAvailableBu(bin)),
          'Test weight': bin.grainType ? formatTestWeight(bin.testWeightLbPerBu) : NO_VALUE,
        }}
      />
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: Spacing.lg },
  amount: { flex: 1, gap: 6 },
  grainPill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.tile,
    backgroundColor: Colors.card,
  },
  grainName: { flexShrink: 1 },
})
