import Droplet from 'lucide-react-native/icons/droplet'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors } from '@/constants/colors'
import { Radius } from '@/constants/layout'
import { MapColors } from '@/constants/mapColors'
import { clampValue, isRoundKind } from '@/domain/layout/geometry'
import { getUprightDimensions } from '@/domain/layout/labels'
import type { LayoutElement } from '@/domain/types'

import { RotatedLayer } from './RotatedLayer'

type Props = { element: LayoutElement; scale: number }

/** A droplet on the top right of the bin's outline. */
export function AboveDryMark({ element, scale }: Props): ReactNode {
  const { width, height } = getUprightDimensions(element)
  const size = clampValue(Math.min(width, height) * scale * 0.42, 13, 26)
  const offsetScale = scale * (isRoundKind(element.kind) ? 0.4 : 0.46)
  const transform = [{ translateX: width * offsetScale }, { translateY: -height * offsetScale }]

  return (
    <RotatedLayer degrees={-element.rotation}>
      <View style={[styles.mark, { width: size, height: size, transform }]}>
        <Droplet color={Colors.textOnDark} fill={Colors.textOnDark} size={size * 0.52} />
      </View>
    </RotatedLayer>
  )
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: Colors.card,
    borderRadius: Radius.pill,
    backgroundColor: MapColors.aboveDry,
  },
})
