import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { GrainLegend } from '@/components/farms/GrainLegend'
import { AppText } from '@/components/ui/AppText'
import { Colors } from '@/constants/colors'
import { Radius, Shadows, Spacing } from '@/constants/layout'
import type { LayoutElement } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import type { ElementSelection } from '@/hooks/yards/useElementSelection'
import { useYardGrainNames } from '@/hooks/yards/useYardGrainNames'

import { SelectionActions } from './SelectionActions'
import { TOOLBAR_HEIGHT } from './ToolbarButton'

type Props = {
  yardId: string
  selection: ElementSelection
  onRotate: (element: LayoutElement) => void
  onDuplicate: (element: LayoutElement) => void
}

/**
 * The selected element's actions, or else the grain legend. It does not follow the element, so
 * Duplicate stays under the thumb for a whole row of bins.
 */
export function MapToolbar({ yardId, selection, onRotate, onDuplicate }: Props): ReactNode {
  const { grainTypes } = useFarm()
  const grainNames = useYardGrainNames(yardId)
  const { selectedElement, isSelectMode, openElement } = selection

  return (
    <View style={styles.toolbar}>
      {selectedElement && (
        <View style={styles.panel}>
          <SelectionActions
            element={selectedElement}
            onRotate={onRotate}
            onOpen={openElement}
            onDuplicate={onDuplicate}
          />
        </View>
      )}
      {isSelectMode && (
        <View style={[styles.panel, styles.note]}>
          <AppText variant="control" accessibilityLiveRegion="polite" style={styles.prompt}>
            Tap anything to select it
          </AppText>
        </View>
      )}
      {!selectedElement && !isSelectMode && grainNames.length > 0 && (
        <View style={[styles.panel, styles.note]}>
          <GrainLegend grainNames={grainNames} grainTypes={grainTypes} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: TOOLBAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.md,
    pointerEvents: 'box-none',
  },
  panel: {
    maxWidth: '100%',
    borderRadius: Radius.button,
    backgroundColor: Colors.card,
    boxShadow: Shadows.control,
  },
  note: {
    paddingHorizontal: 14,
    paddingTop: Spacing.xs,
    paddingBottom: Spacing.sm,
    pointerEvents: 'none',
  },
  prompt: { marginTop: Spacing.xs },
})
