import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { BinGroupDrawing } from '@/components/drawings/BinGroupDrawing'
import { AppText } from '@/components/ui/AppText'
import { HeroCard } from '@/components/ui/HeroCard'
import { Colors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'
import { useScreenSize } from '@/hooks/useScreenSize'

export function BrandHero(): ReactNode {
  const { isShort } = useScreenSize()

  return (
    <HeroCard style={styles.card}>
      <View style={[styles.logo, isShort && styles.inlineLogo]}>
        <BinGroupDrawing height={isShort ? 48 : 156} />
        <AppText variant="title" color={Colors.textOnDark}>
          Binstead
        </AppText>
      </View>
      <AppText variant="heroCaption" align="center">
        Every bushel, every bin, every yard.
      </AppText>
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  logo: { alignItems: 'center', justifyContent: 'center', gap: Spacing.sm },
  inlineLogo: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    marginBottom: Spacing.sm,
  },
})
