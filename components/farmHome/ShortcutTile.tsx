import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { IconTile } from '@/components/ui/IconTile'
import { PressableScale } from '@/components/ui/PressableScale'
import { Colors, type Tone } from '@/constants/colors'
import { Shadows, Spacing } from '@/constants/layout'
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography'

// Below this width, four labels do not fit in one row.
const MIN_FOUR_COLUMN_WIDTH = 350

type Props = { label: string; icon: LucideIcon; tone: Tone; onPress: () => void }

export function ShortcutTile({ label, icon, tone, onPress }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions()
  const hasTwoColumns = width / fontScale < MIN_FOUR_COLUMN_WIDTH

  return (
    <PressableScale onPress={onPress} style={[styles.tile, hasTwoColumns && styles.wideTile]}>
      <IconTile icon={icon} tone={tone} />
      <AppText variant="badge" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: 0,
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    borderRadius: 20,
    backgroundColor: Colors.card,
    boxShadow: Shadows.card,
  },
  wideTile: {
    flexBasis: '40%',
    flexDirection: 'row',
    paddingVertical: Spacing.sm,
    paddingLeft: Spacing.sm,
  },
})
