import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { Colors, Tones } from '@/constants/colors'
import { Radius, Shadows, Size, Spacing } from '@/constants/layout'

import { AppText } from './AppText'
import { PressableScale } from './PressableScale'

const LABEL_COLORS = {
  primary: Colors.textOnDark,
  secondary: Colors.primaryDark,
  lime: Colors.primaryDeepest,
  danger: Colors.textOnDark,
  secondaryDanger: Colors.danger,
}

type Props = {
  label: string
  onPress: () => void
  variant?: keyof typeof LABEL_COLORS
  icon?: LucideIcon
  trailingIcon?: LucideIcon
  /** Read by screen readers when `label` alone is ambiguous. */
  accessibleName?: string
  isCompact?: boolean
  isDisabled?: boolean
  isBusy?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  accessibleName,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactNode {
  const color = isDisabled ? Colors.textSecondary : LABEL_COLORS[variant]

  return (
    <PressableScale
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[isDisabled ? 'disabled' : variant],
        isCompact && styles.compact,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {Icon && !isBusy && <Icon color={color} size={Size.icon} />}
      <AppText
        variant={isCompact ? 'control' : 'row'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon color={color} size={Size.icon} />}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: Size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.button,
  },
  compact: { minHeight: Size.touchTarget, borderRadius: Radius.field },
  label: { flexShrink: 1 },
  primary: { backgroundColor: Colors.primary, boxShadow: Shadows.button },
  secondary: { backgroundColor: Colors.card, borderWidth: 1, borderColor: Tones.success.border },
  lime: { backgroundColor: Colors.lime },
  danger: { backgroundColor: Colors.danger },
  secondaryDanger: {
    backgroundColor: Colors.card,
    borderWidth: 1,
    borderColor: Tones.danger.border,
  },
  disabled: { backgroundColor: Colors.disabled },
})
