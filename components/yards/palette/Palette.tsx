import { useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Colors } from '@/constants/colors'
import { Radius, Shadows, Spacing } from '@/constants/layout'
import type { ElementKind } from '@/domain/types'
import { useScreenSize } from '@/hooks/useScreenSize'
import type { ElementCreation } from '@/hooks/yards/useElementCreation'
import type { ElementSelection } from '@/hooks/yards/useElementSelection'
import type { MapCamera } from '@/hooks/yards/useMapCamera'
import type { MapDrag } from '@/hooks/yards/useMapDrag'
import type { PaletteDrag } from '@/hooks/yards/usePaletteGesture'

import { DragPreview } from './DragPreview'
import { PaletteHeader } from './PaletteHeader'
import { PaletteTile } from './PaletteTile'

const KINDS: ElementKind[] = [
  'roundBin',
  'hopperBin',
  'flatStorage',
  'dryer',
  'shed',
  'road',
  'label',
]

type Props = {
  camera: MapCamera
  mapDrag: MapDrag
  selection: ElementSelection
  creation: ElementCreation
  isYardEmpty: boolean
}

export function Palette({ camera, mapDrag, selection, creation, isYardEmpty }: Props): ReactNode {
  const insets = useSafeAreaInsets()
  const { isShort } = useScreenSize()
  const [isExpanded, setIsExpanded] = useState(isYardEmpty || !isShort)
  const [paletteTop, setPaletteTop] = useState(useWindowDimensions().height)
  const preview = useSharedValue<PaletteDrag | null>(null)
  const gestureOptions = { camera, mapDrag, preview, paletteTop, onDrop: creation.addElementAt }

  return (
    <>
      <View
        style={[styles.palette, { paddingBottom: Math.max(insets.bottom, Spacing.sm) }]}
        onLayout={({ nativeEvent }) => setPaletteTop(nativeEvent.layout.y)}
      >
        <PaletteHeader
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
          selection={isYardEmpty ? null : selection}
        />
        {isExpanded && (
          <View style={styles.tiles}>
            {KINDS.map((kind) => (
              <PaletteTile
                key={kind}
                kind={kind}
                gestureOptions={gestureOptions}
                onPress={creation.addElementInView}
              />
            ))}
          </View>
        )}
      </View>
      {/* All are mounted and hidden, so starting a drag needs no render. */}
      {KINDS.map((kind) => (
        <DragPreview key={kind} kind={kind} scale={camera.settledCamera.scale} preview={preview} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  palette: {
    paddingHorizontal: Spacing.md,
    paddingTop: Spacing.xs,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    backgroundColor: Colors.card,
    boxShadow: Shadows.floating,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingBottom: Spacing.xs },
})
