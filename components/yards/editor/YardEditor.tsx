import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BinDetailSheet } from '@/components/bins/BinDetailSheet'
import { Spacing } from '@/constants/layout'
import { canEdit } from '@/domain/permissions'
import type { Yard } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { useElementCreation } from '@/hooks/yards/useElementCreation'
import { useElementMoves } from '@/hooks/yards/useElementMoves'
import { useElementSelection } from '@/hooks/yards/useElementSelection'
import { useMapCamera } from '@/hooks/yards/useMapCamera'
import { useMapDrag } from '@/hooks/yards/useMapDrag'
import { useYardElements } from '@/hooks/yards/useYardElements'

import { EmptyYardHint } from './EmptyYardHint'
import { MapCanvas } from './MapCanvas'
import { MapControls } from './MapControls'
import { MapHeader } from './MapHeader'
import { MapToolbar } from './MapToolbar'
import { Palette } from '../palette/Palette'

/** The canvas fills the screen, and the controls float over it around the viewport. */
export function YardEditor({ yard }: { yard: Yard }): ReactNode {
  const insets = useSafeAreaInsets()
  const isEditable = canEdit(useFarm().permissions)
  const elements = useYardElements(yard.id)
  const camera = useMapCamera(yard, elements)
  const mapDrag = useMapDrag(yard, elements)
  const selection = useElementSelection()
  const moves = useElementMoves(yard, elements)
  const creation = useElementCreation(yard, camera, selection.setSelectedId)

  return (
    <View style={[styles.screen, !isEditable && { paddingBottom: insets.bottom + Spacing.sm }]}>
      {camera.isMeasured && (
        <MapCanvas
          yard={yard}
          elements={elements}
          camera={camera}
          mapDrag={mapDrag}
          selection={selection}
          isEditable={isEditable}
          moves={moves}
        />
      )}
      <MapHeader yard={yard} />
      <MapToolbar
        yardId={yard.id}
        selection={selection}
        onRotate={moves.rotateElement}
        onDuplicate={creation.duplicateElement}
      />
      <View testID="map-viewport" style={styles.viewport} onLayout={camera.measureViewport}>
        {elements.length === 0 && <EmptyYardHint isEditable={isEditable} drag={mapDrag.drag} />}
      </View>
      <MapControls camera={camera} moves={isEditable ? moves : null} />
      {isEditable && (
        <Palette
          camera={camera}
          mapDrag={mapDrag}
          selection={selection}
          creation={creation}
          isYardEmpty={elements.length === 0}
        />
      )}
      <BinDetailSheet binId={selection.openBinId} onClose={selection.closeBin} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
})
