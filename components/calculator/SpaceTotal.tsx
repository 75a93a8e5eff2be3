import type { ReactNode } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Card } from '@/components/ui/Card'
import { SplitRow } from '@/components/ui/SplitRow'
import { Colors } from '@/constants/colors'
import { getAvailableBu } from '@/domain/bins'
import { calculateStorageTotal } from '@/domain/totals'
import type { Bin } from '@/domain/types'
import { formatBushels, formatNumber } from '@/utils/formatNumber'

export function SpaceTotal({ bins }: { bins: Bin[] }): ReactNode {
  const total = calculateStorageTotal(bins)

  return (
    <Card accessible tone="success">
      <SplitRow>
        <View>
          <AppText variant="row">Total</AppText>
          <AppText variant="caption">
            {formatNumber(total.currentBu)} of {formatBushels(total.capacityBu)}
          </AppText>
        </View>
        <AppText variant="mediumFigure" color={Colors.primaryDark}>
          {formatBushels(getAvailableBu(total))} free
        </AppText>
      </SplitRow>
    </Card>
  )
}
