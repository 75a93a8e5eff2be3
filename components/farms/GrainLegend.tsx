import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { ColorDot } from '@/components/ui/ColorDot'
import { Spacing } from '@/constants/layout'
import type { GrainType } from '@/domain/types'
import { capitalizeFirst } from '@/utils/formatText'
import { getGrainColor } from '@/utils/grainColor'

type Props = { grainNames: string[]; grainTypes: GrainType[] }

export function GrainLegend({ grainNames, grainTypes }: Props): ReactNode {
  if (grainNames.length === 0) return null

  return (
    <View style={styles.legend}>
      {grainNames.map((grainName) => (
        <View key={grainName} style={styles.item}>
          <ColorDot color={getGrainColor(grainName, grainTypes)} />
          <AppText variant="caption" style={styles.name}>
            {capitalizeFirst(grainName)}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.md, marginTop: Spacing.xs },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
})
