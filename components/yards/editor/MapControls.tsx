import Maximize from 'lucide-react-native/icons/maximize'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { Spacing } from '@/constants/layout'
import type { ElementMoves } from '@/hooks/yards/useElementMoves'
import type { MapCamera } from '@/hooks/yards/useMapCamera'

import { ScaleBar } from './ScaleBar'

const ZOOM_FACTOR = 1.5

/** `moves` is null for a member who cannot edit. */
type Props = { camera: MapCamera; moves: ElementMoves | null }

export function MapControls({ camera, moves }: Props): ReactNode {
  return (
    <View style={styles.controls}>
      <ScaleBar camera={camera} />
      {moves && (
        <IconButton label="Undo" icon={Undo} isDisabled={!moves.canUndo} onPress={moves.undoMove} />
      )}
      <IconButton label="Zoom out" icon={Minus} onPress={() => camera.zoomBy(1 / ZOOM_FACTOR)} />
      <IconButton label="Zoom in" icon={Plus} onPress={() => camera.zoomBy(ZOOM_FACTOR)} />
      <IconButton label="Fit to yard" icon={Maximize} onPress={camera.toggleFit} />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingHorizontal: Spacing.md,
    paddingBottom: 10,
    pointerEvents: 'box-none',
  },
})
