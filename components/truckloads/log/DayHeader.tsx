import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Colors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'
import { sumHauledBushels } from '@/domain/entries'
import type { Direction, Truckload } from '@/domain/types'
import { useNow } from '@/hooks/useNow'
import { formatDay } from '@/utils/formatDate'
import { formatNumber } from '@/utils/formatNumber'
import { joinDetails } from '@/utils/formatText'

function describeTotal(loads: Truckload[], direction: Direction): string | null {
  const bushels = sumHauledBushels(loads, direction)
  return bushels > 0 ? `${formatNumber(bushels)} ${direction}` : null
}

type Props = {
  day: Date
  /** The loads to total. Empty until the whole day has been fetched. */
  loads: Truckload[]
  isFirst: boolean
}

export function DayHeader({ day, loads, isFirst }: Props): ReactNode {
  const now = useNow()

  return (
    <View style={[styles.header, isFirst && styles.first]}>
      <SectionHeader
        title={formatDay(day, now)}
        trailing={
          <AppText variant="control" color={Colors.textSecondary}>
            {joinDetails([describeTotal(loads, 'in'), describeTotal(loads, 'out')])}
          </AppText>
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { paddingVertical: Spacing.md },
  first: { paddingTop: 0 },
})
