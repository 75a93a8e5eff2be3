import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { MapColors } from '@/constants/mapColors'
import type { LayoutElement } from '@/domain/types'
import { useStableCallback } from '@/hooks/useStableCallback'
import { useCanvasGesture, type CanvasOptions } from '@/hooks/yards/useCanvasGesture'

import { AlignmentGuide } from './AlignmentGuide'
import { SelectionOutline } from './SelectionOutline'
import { MOVE_ACTIONS } from '../map/elementActions'
import { getLayerTransform, mapStyles } from '../map/mapLayer'
import { YardDrawing } from '../map/YardDrawing'

export function MapCanvas(props: CanvasOptions): ReactNode {
  const { yard, elements, selection, isEditable, moves } = props
  const { liveCamera, settledCamera } = props.camera
  const { drag } = props.mapDrag
  const gesture = useCanvasGesture(props)
  const cameraStyle = useAnimatedStyle(() => getLayerTransform(liveCamera.get()))

  const handleAccessibilityAction = useStableCallback((element: LayoutElement, name: string) => {
    const offset = MOVE_ACTIONS.find((action) => action.name === name)?.offset
    const { x, y } = element
    if (offset) void moves.moveElement(element, { x: x + offset.x, y: y + offset.y })
    else if (name === 'select') selection.selectElement(element)
    else selection.handleTap(element)
  })

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.canvas}>
        <Animated.View style={[mapStyles.layer, cameraStyle]}>
          <YardDrawing
            yard={yard}
            elements={elements}
            scale={settledCamera.scale}
            drag={drag}
            isEditable={isEditable}
            onAction={handleAccessibilityAction}
          />
          {selection.selectedElement && (
            <SelectionOutline
              key={selection.selectedElement.id}
              element={selection.selectedElement}
              scale={settledCamera.scale}
              mapDrag={props.mapDrag}
            />
          )}
        </Animated.View>
        <AlignmentGuide direction="row" drag={drag} camera={liveCamera} />
        <AlignmentGuide direction="column" drag={drag} camera={liveCamera} />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: MapColors.outside,
  },
})
