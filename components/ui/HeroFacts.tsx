import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'
import { useScreenSize } from '@/hooks/useScreenSize'

import { AppText } from './AppText'
import { SplitRow } from './SplitRow'

/** A row of labelled figures at the foot of a `HeroCard`. */
export function HeroFacts({ facts }: { facts: Record<string, string> }): ReactNode {
  const { isNarrow } = useScreenSize()

  return (
    <View style={styles.facts}>
      <SplitRow>
        {Object.entries(facts).map(([label, figure]) => (
          <View key={label} accessible>
            <AppText variant={isNarrow ? 'figure' : 'mediumFigure'} color={Colors.textOnDark}>
              {figure}
            </AppText>
            <AppText variant="heroCaption">{label}</AppText>
          </View>
        ))}
      </SplitRow>
    </View>
  )
}

const styles = StyleSheet.create({
  facts: {
    marginTop: Spacing.xs,
    paddingTop: Spacing.md,
    borderTopWidth: 1,
    borderTopColor: Colors.heroTrack,
  },
})
