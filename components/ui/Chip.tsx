import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Colors, Tones } from '@/constants/colors'
import { Radius, Size, Spacing } from '@/constants/layout'

import { AppText } from './AppText'
import { ColorDot } from './ColorDot'
import { PressableScale } from './PressableScale'

const CHIP_HEIGHT = 42
export const CHIP_HIT_SLOP = (Size.touchTarget - CHIP_HEIGHT) / 2

type Props = {
  label: string
  onPress: () => void
  role?: 'button' | 'tab' | 'radio'
  accessibleName?: string
  isSelected?: boolean
  dotColor?: string
  icon?: LucideIcon
  trailingIcon?: LucideIcon
}

export function Chip({
  label,
  onPress,
  role = 'button',
  accessibleName,
  isSelected = false,
  dotColor,
  icon: Icon,
  trailingIcon: TrailingIcon,
}: Props): ReactNode {
  const color = isSelected ? Colors.textOnDark : Tones.neutral.text

  return (
    <PressableScale
      role={role}
      aria-label={accessibleName ?? label}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'radio' ? isSelected : undefined}
      hitSlop={CHIP_HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {dotColor ? <ColorDot color={dotColor} /> : null}
      {Icon && <Icon color={color} size={Size.smallIcon} />}
      <AppText variant="control" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon color={color} size={Size.smallIcon} />}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: Size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: Spacing.xs,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.pill,
    backgroundColor: Colors.card,
  },
  selected: { borderColor: Colors.primaryDeepest, backgroundColor: Colors.primaryDeepest },
  label: { maxWidth: 220 },
})
