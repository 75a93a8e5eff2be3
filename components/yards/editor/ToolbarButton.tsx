import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { PressableScale } from '@/components/ui/PressableScale'
import { Colors } from '@/constants/colors'
import { Size, Spacing } from '@/constants/layout'
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography'

export const TOOLBAR_HEIGHT = 54

type Props = { label: string; icon: LucideIcon; color?: string; onPress: () => void }

export function ToolbarButton({
  label,
  icon: Icon,
  color = Colors.text,
  onPress,
}: Props): ReactNode {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.button}>
      <Icon color={color} size={Size.icon} />
      <AppText variant="badge" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: 66,
    height: TOOLBAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: Spacing.sm,
  },
})
