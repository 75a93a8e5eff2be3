import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { PressableScale } from '@/components/ui/PressableScale'
import { Colors } from '@/constants/colors'
import { Size, Spacing } from '@/constants/layout'
import { useScreenSize } from '@/hooks/useScreenSize'

import { FieldMessage } from './FieldMessage'
import { fieldStyles } from './fieldStyles'

type Props = {
  label: string
  value: string
  onPress: () => void
  icon?: LucideIcon
  error?: string
}

/** A field whose value is chosen in a menu or a picker. */
export function SelectField({
  label,
  value,
  onPress,
  icon: Icon = ChevronDown,
  error,
}: Props): ReactNode {
  const { isNarrow } = useScreenSize()

  return (
    <View>
      <PressableScale
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={[fieldStyles.box, error !== undefined && fieldStyles.invalid]}
      >
        <View style={fieldStyles.content}>
          <AppText variant="label">{label}</AppText>
          <AppText variant="input">{value}</AppText>
        </View>
        <View style={isNarrow && styles.cornerIcon}>
          <Icon color={Colors.textSecondary} size={isNarrow ? Size.smallIcon : Size.icon} />
        </View>
      </PressableScale>
      <FieldMessage error={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  // Beside the value, the icon would break "Soybeans" in a half-width field.
  cornerIcon: { position: 'absolute', top: Spacing.sm, right: Spacing.md },
})
