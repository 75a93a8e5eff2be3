import type { ReactNode } from 'react'
import { Pressable, StyleSheet, type ViewStyle } from 'react-native'

import { MapColors } from '@/constants/mapColors'
import { findById } from '@/domain/collections'
import { convertToScreenPoint, type Camera } from '@/domain/layout/camera'
import { isRoundKind } from '@/domain/layout/geometry'
import type { LayoutElement } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { describeBin } from '@/utils/describeBin'

type Props = { element: LayoutElement; camera: Camera; onPress: (binId: string) => void }

/** A transparent button over a bin of the still map. */
export function BinTouchTarget({ element, camera, onPress }: Props): ReactNode {
  const bin = findById(useFarm().bins, element.binId)
  if (!bin) return null

  const center = convertToScreenPoint(element, camera)
  const width = element.width * camera.scale
  const height = element.height * camera.scale
  const frameStyle: ViewStyle = {
    position: 'absolute',
    left: center.x - width / 2,
    top: center.y - height / 2,
    width,
    height,
    borderRadius: isRoundKind(element.kind) ? width / 2 : 0,
    transform: [{ rotate: `${element.rotation}deg` }],
  }

  return (
    <Pressable
      role="button"
      aria-label={describeBin(bin)}
      onPress={() => onPress(bin.id)}
      style={({ pressed }) => [frameStyle, pressed && styles.pressed]}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: MapColors.shadow },
})
