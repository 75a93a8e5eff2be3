import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MapColors } from '@/constants/mapColors'
import type { ElementKind } from '@/domain/types'

import { DryerShape } from './DryerShape'
import { FlatStorageShape } from './FlatStorageShape'
import { RoundBinShape } from './RoundBinShape'
import type { ShapeProps } from './shapeStyles'
import { ShedShape } from './ShedShape'

type Props = ShapeProps & { kind: ElementKind }

/**
 * An element seen from above, filling its parent. Shapes are plain views: Android keeps a bitmap
 * for each Svg, which for a zoomed yard of many bins would exhaust memory.
 */
export function ElementShape({ kind, ...shapeProps }: Props): ReactNode {
  switch (kind) {
    case 'roundBin':
    case 'hopperBin':
      return <RoundBinShape {...shapeProps} isHopper={kind === 'hopperBin'} />
    case 'flatStorage':
      return <FlatStorageShape {...shapeProps} />
    case 'dryer':
      return <DryerShape {...shapeProps} />
    case 'shed':
      return <ShedShape {...shapeProps} />
    case 'road':
      return <View style={styles.road} />
    case 'label':
      return null
  }
}

const styles = StyleSheet.create({
  road: { position: 'absolute', inset: 0, backgroundColor: MapColors.road },
})
