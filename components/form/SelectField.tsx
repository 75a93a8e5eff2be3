import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { PressableScale } from '@/components/ui/PressableScale'
import { Colors } from '@/constants/colors'
import { Size } from '@/constants/layout'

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
        <Icon color={Colors.textSecondary} size={Size.icon} />
      </PressableScale>
      <FieldMessage error={error} />
    </View>
  )
}
