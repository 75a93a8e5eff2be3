import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { BushelFigure } from '@/components/ui/BushelFigure'
import { Button } from '@/components/ui/Button'
import { FillBar } from '@/components/ui/FillBar'
import { HeroCard } from '@/components/ui/HeroCard'
import { SplitRow } from '@/components/ui/SplitRow'
import { Colors } from '@/constants/colors'
import { getAvailableBu, getFillFraction, getFillPct } from '@/domain/bins'
import { canEdit } from '@/domain/permissions'
import { calculateStorageTotal } from '@/domain/totals'
import { useFarm } from '@/hooks/useFarm'
import { formatBushels } from '@/utils/formatNumber'

import { RepeatLoadButton } from './RepeatLoadButton'

export function StorageHero(): ReactNode {
  const navigation = useNavigation()
  const { farm, bins, permissions } = useFarm()
  const total = calculateStorageTotal(bins)
  const canLogLoads = canEdit(permissions) && bins.length > 0

  return (
    <HeroCard>
      <SplitRow>
        <View accessible>
          <AppText variant="overline" color={Colors.heroCaption}>
            In storage
          </AppText>
          <BushelFigure bushels={total.currentBu} isOnHero />
        </View>
        {canLogLoads && (
          <Button
            label="New load"
            icon={Plus}
            variant="lime"
            isCompact
            onPress={() => navigation.navigate('NewLoad', { farmId: farm.id })}
          />
        )}
      </SplitRow>
      <FillBar isOnHero segments={[{ fraction: getFillFraction(total), color: Colors.lime }]} />
      {bins.length > 0 ? (
        <SplitRow>
          <AppText variant="heroCaption">{getFillPct(total)}% full</AppText>
          <AppText variant="heroCaption">Room for {formatBushels(getAvailableBu(total))}</AppText>
        </SplitRow>
      ) : (
        <AppText variant="heroCaption">No bins set up yet</AppText>
      )}
      {canLogLoads && <RepeatLoadButton />}
    </HeroCard>
  )
}
