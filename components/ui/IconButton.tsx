import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { Colors, SteelColors } from '@/constants/colors'
import { Radius, Shadows, Size } from '@/constants/layout'

import { PressableScale } from './PressableScale'

type Props = {
  label: string
  icon: LucideIcon
  onPress: () => void
  isDisabled?: boolean
  isBusy?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactNode {
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={Colors.primary} />
      ) : (
        <Icon color={isDisabled ? SteelColors.outline : Colors.text} size={Size.icon} />
      )}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    width: Size.touchTarget,
    height: Size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.field,
    backgroundColor: Colors.card,
    boxShadow: Shadows.control,
  },
})
