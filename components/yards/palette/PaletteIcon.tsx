import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Tones } from '@/constants/colors'
import { MapColors } from '@/constants/mapColors'
import { getDefaultShape } from '@/domain/layout/elements'
import type { ElementKind } from '@/domain/types'

import { ElementShape } from '../shapes/ElementShape'

const ICON_WIDTH = 44
const ICON_HEIGHT = 28
const ICON_LEVEL = { fraction: 0.7, color: MapColors.hopperLeg }

/** The element's own drawing in miniature. */
export function PaletteIcon({ kind }: { kind: ElementKind }): ReactNode {
  const shape = getDefaultShape(kind)
  const scale = Math.min(ICON_WIDTH / shape.width, ICON_HEIGHT / shape.height)
  const dimensions = { width: shape.width * scale, height: shape.height * scale }

  return (
    <View style={styles.icon}>
      {kind === 'label' ? (
        <AppText variant="section" color={Tones.neutral.text} allowFontScaling={false}>
          Aa
        </AppText>
      ) : (
        <View style={dimensions}>
          <ElementShape kind={kind} level={ICON_LEVEL} {...dimensions} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  icon: { height: ICON_HEIGHT + 2, alignItems: 'center', justifyContent: 'center' },
})
