import type { ReactNode } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { fieldStyles } from '@/components/form/fieldStyles'
import { AppText } from '@/components/ui/AppText'
import { HeroCard } from '@/components/ui/HeroCard'
import { Colors, SteelColors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'
import { getMaxFontScale, Typography } from '@/constants/typography'
import type { IntakePlan } from '@/domain/intake'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { formatBushels } from '@/utils/formatNumber'
import { formatCount } from '@/utils/formatText'

import { FitBadge } from './FitBadge'

function describePlan(plan: IntakePlan): string {
  if (plan.intakeBu === 0) return `There is room for ${formatBushels(plan.remainingSpaceBu)}`
  if (plan.overflowBu > 0) return `${formatBushels(plan.overflowBu)} does not fit`
  const binCount = plan.intakes.filter((intake) => intake.plannedBu > 0).length
  return `Uses ${formatCount(binCount, 'bin')} and leaves room for ${formatBushels(plan.remainingSpaceBu)}`
}

type Props = {
  text: string
  error: string | undefined
  plan: IntakePlan
  onChangeText: (text: string) => void
}

export function WhatIfCard({ text, error, plan, onChangeText }: Props): ReactNode {
  const result = error ?? describePlan(plan)
  useAnnouncement(result)

  return (
    <HeroCard>
      <AppText aria-hidden variant="overline" color={Colors.heroCaption}>
        What if I bring in
      </AppText>
      <View style={styles.row}>
        <View style={[fieldStyles.box, styles.field]}>
          <TextInput
            aria-label="What if I bring in"
            accessibilityHint="Bushels"
            value={text}
            onChangeText={onChangeText}
            inputMode="decimal"
            returnKeyType="done"
            placeholder="0"
            placeholderTextColor={SteelColors.frame}
            maxFontSizeMultiplier={getMaxFontScale('largeFigure')}
            style={styles.input}
          />
          <AppText aria-hidden>bu</AppText>
        </View>
        {plan.intakeBu > 0 && <FitBadge fits={plan.overflowBu === 0} />}
      </View>
      <AppText variant="heroCaption">{result}</AppText>
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Spacing.sm },
  field: { flexBasis: 170, flexGrow: 1, backgroundColor: Colors.card },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: Colors.text,
    fontFamily: Typography.largeFigure.fontFamily,
    fontSize: Typography.largeFigure.fontSize,
  },
})
