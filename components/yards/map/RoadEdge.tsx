import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MapColors } from '@/constants/mapColors'

import { ElementFrame, type ElementFrameProps } from './ElementFrame'

export const RoadEdge = memo(function RoadEdge(props: ElementFrameProps): ReactNode {
  return (
    <ElementFrame {...props}>
      <View style={styles.edge} />
    </ElementFrame>
  )
})

const styles = StyleSheet.create({
  edge: { position: 'absolute', inset: -1.5, backgroundColor: MapColors.roadEdge },
})
