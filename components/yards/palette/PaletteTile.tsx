import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { AppText } from '@/components/ui/AppText'
import { PressableScale } from '@/components/ui/PressableScale'
import { Colors } from '@/constants/colors'
import { Radius, Spacing } from '@/constants/layout'
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography'
import { isStorageKind } from '@/domain/layout/elements'
import type { ElementKind } from '@/domain/types'
import { usePaletteGesture, type PaletteGestureOptions } from '@/hooks/yards/usePaletteGesture'
import { KIND_NAMES } from '@/utils/describeElement'

import { PaletteIcon } from './PaletteIcon'

type Props = {
  kind: ElementKind
  gestureOptions: PaletteGestureOptions
  onPress: (kind: ElementKind) => void
}

export function PaletteTile({ kind, gestureOptions, onPress }: Props): ReactNode {
  const gesture = usePaletteGesture(kind, gestureOptions)

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={isStorageKind(kind) ? styles.storageCell : styles.cell}>
        <PressableScale
          aria-label={`Add ${KIND_NAMES[kind].toLowerCase()}`}
          onPress={() => onPress(kind)}
          style={styles.tile}
        >
          <PaletteIcon kind={kind} />
          <AppText variant="badge" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {KIND_NAMES[kind]}
          </AppText>
        </PressableScale>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  // The three kinds of storage fill the first row, and the other four the second.
  storageCell: { flexGrow: 1, flexBasis: '30%' },
  cell: { flexGrow: 1, flexBasis: '20%' },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.field,
    backgroundColor: Colors.field,
  },
})
