import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { BushelFigure } from '@/components/ui/BushelFigure'
import { Button } from '@/components/ui/Button'
import { FillBar } from '@/components/ui/FillBar'
import { HeroCard } from '@/components/ui/HeroCard'
import { SplitRow } from '@/components/ui/SplitRow'
import { Colors } from '@/constants/colors'
import { getAvailableBu, getFillFraction, getFillPct } from '@/domain/bins'
import { canEdit } from '@/domain/permissions'
import { calculateStorageTotal, roundFarmTotal } from '@/domain/totals'
import { useFarm } from '@/hooks/useFarm'
import { useScreenSize } from '@/hooks/useScreenSize'
import { formatBushels } from '@/utils/formatNumber'

import { RepeatLoadButton } from './RepeatLoadButton'

export function StorageHero(): ReactNode {
  const navigation = useNavigation()
  const { farm, bins, permissions } = useFarm()
  const { isNarrow } = useScreenSize()
  const total = calculateStorageTotal(bins)
  const canLogLoads = canEdit(permissions)

  return (
    <HeroCard>
      <SplitRow>
        <View accessible style={styles.total}>
          <AppText variant="overline" color={Colors.heroCaption}>
            In storage
          </AppText>
          <BushelFigure bushels={roundFarmTotal(total.currentBu)} isOnHero />
        </View>
        {canLogLoads && (
          <Button
            label="New load"
            icon={isNarrow ? undefined : Plus}
            variant="lime"
            isCompact
            style={styles.button}
            onPress={() => navigation.navigate('NewLoad', { farmId: farm.id })}
          />
        )}
      </SplitRow>
      <FillBar isOnHero segments={[{ fraction: getFillFraction(total), color: Colors.lime }]} />

      <SplitRow>
        <AppText variant="heroCaption">{getFillPct(total)}% full</AppText>
        <AppText variant="heroCaption">
          Room for {formatBushels(roundFarmTotal(getAvailableBu(total)))}
        </AppText>
      </SplitRow>

      {canLogLoads && <RepeatLoadButton />}
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  // The button keeps its width beside the total, and fills the row when it wraps below it.
  total: { flexGrow: 1000 },
  button: { flexGrow: 1 },
})
