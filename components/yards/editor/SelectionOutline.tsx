import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors } from '@/constants/colors'
import { isRoundKind } from '@/domain/layout/geometry'

import { ElementFrame, type ElementFrameProps } from '../map/ElementFrame'

const OUTLINE_GAP = 8

export function SelectionOutline(props: ElementFrameProps): ReactNode {
  const { element, scale } = props
  const innerRadius = isRoundKind(element.kind) ? (element.width * scale) / 2 : 2

  return (
    <ElementFrame {...props} style={styles.frame}>
      <View style={[styles.outline, { borderRadius: innerRadius + OUTLINE_GAP }]} />
    </ElementFrame>
  )
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  outline: {
    position: 'absolute',
    inset: -OUTLINE_GAP,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: Colors.primary,
  },
})
