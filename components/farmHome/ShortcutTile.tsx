import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { IconTile } from '@/components/ui/IconTile'
import { PressableScale } from '@/components/ui/PressableScale'
import { Colors, type Tone } from '@/constants/colors'
import { Shadows, Spacing } from '@/constants/layout'
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography'
import { useScreenSize } from '@/hooks/useScreenSize'

type Props = { label: string; icon: LucideIcon; tone: Tone; onPress: () => void }

export function ShortcutTile({ label, icon, tone, onPress }: Props): ReactNode {
  // Four labels do not fit in one row of a narrow screen.
  const { isNarrow } = useScreenSize()

  return (
    <PressableScale onPress={onPress} style={[styles.tile, isNarrow && styles.wideTile]}>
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
