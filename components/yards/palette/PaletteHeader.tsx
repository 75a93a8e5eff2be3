import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { PressableScale } from '@/components/ui/PressableScale'
import { TextButton } from '@/components/ui/TextButton'
import { Colors } from '@/constants/colors'
import { Size, Spacing } from '@/constants/layout'
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography'
import type { ElementSelection } from '@/hooks/yards/useElementSelection'

type Props = {
  isExpanded: boolean
  onToggle: () => void
  /** Null when the yard has nothing to select. */
  selection: ElementSelection | null
}

export function PaletteHeader({ isExpanded, onToggle, selection }: Props): ReactNode {
  const Chevron = isExpanded ? ChevronDown : ChevronUp

  return (
    <View style={styles.header}>
      <PressableScale aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
        <AppText variant="overline" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {isExpanded ? 'Drag onto the yard' : 'Add to the yard'}
        </AppText>
        <Chevron color={Colors.primary} size={Size.smallIcon} />
      </PressableScale>
      {selection && (
        <TextButton
          label={selection.isSelectMode ? 'Cancel' : 'Select'}
          align="right"
          onPress={selection.toggleSelectMode}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: Spacing.sm },
  toggle: {
    flex: 1,
    minHeight: Size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
  },
})
