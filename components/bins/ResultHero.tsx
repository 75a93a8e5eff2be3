import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { BushelFigure } from '@/components/ui/BushelFigure'
import { HeroCard } from '@/components/ui/HeroCard'
import { Colors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'

export const RESULT_DRAWING_HEIGHT = 104

type Props = { drawing: ReactNode; label: string; bushels: number | undefined; caption: string }

/** The bushels that a bin form works out as its fields are filled. */
export function ResultHero({ drawing, label, bushels, caption }: Props): ReactNode {
  return (
    <HeroCard style={styles.card}>
      {drawing}
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="overline" color={Colors.heroCaption}>
          {label}
        </AppText>
        <BushelFigure bushels={bushels} isOnHero />
        <AppText variant="heroCaption">{caption}</AppText>
      </View>
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.lg,
    paddingVertical: Spacing.lg,
  },
  text: { flex: 1 },
})
