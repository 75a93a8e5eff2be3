import type { ReactNode } from 'react'
import { View } from 'react-native'

import { PendingBadge } from '@/components/sync/PendingBadge'
import { AppText } from '@/components/ui/AppText'
import { BushelFigure } from '@/components/ui/BushelFigure'
import { HeroCard } from '@/components/ui/HeroCard'
import { SplitRow } from '@/components/ui/SplitRow'
import { Colors } from '@/constants/colors'
import type { Truckload } from '@/domain/types'
import { describeLoad, describeLoadAtBin } from '@/utils/describeLoad'

export function LoadHero({ load }: { load: Truckload }): ReactNode {
  return (
    <HeroCard>
      <View accessible>
        <SplitRow>
          <AppText variant="overline" color={Colors.heroCaption}>
            {describeLoadAtBin(load)}
          </AppText>
          {load.isPending && <PendingBadge />}
        </SplitRow>
        <BushelFigure bushels={load.bushels} isOnHero />
        <AppText variant="row" color={Colors.heroCaption}>
          {describeLoad(load)}
        </AppText>
      </View>
    </HeroCard>
  )
}
