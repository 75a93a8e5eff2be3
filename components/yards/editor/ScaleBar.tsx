import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { AppText } from '@/components/ui/AppText'
import { Tones } from '@/constants/colors'
import { Spacing } from '@/constants/layout'
import { MapColors } from '@/constants/mapColors'
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography'
import { getScaleBarLength } from '@/domain/layout/ruler'
import type { MapCamera } from '@/hooks/yards/useMapCamera'

/** Fits beside the four buttons on a screen 320 points wide. */
const MAX_BAR_WIDTH = 72

export function ScaleBar({
  camera: { liveCamera, settledCamera },
}: {
  camera: MapCamera
}): ReactNode {
  const length = getScaleBarLength(settledCamera.scale, MAX_BAR_WIDTH)
  const widthStyle = useAnimatedStyle(() => ({ width: length * liveCamera.get().scale }))

  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={`Scale: ${length} m`} style={styles.scale}>
        <AppText
          variant="badge"
          color={Tones.neutral.text}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {length} m
        </AppText>
        <Animated.View style={[styles.bar, widthStyle]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'flex-start', pointerEvents: 'none' },
  scale: { padding: Spacing.xs, borderRadius: Spacing.xs, backgroundColor: MapColors.scrim },
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: Tones.neutral.text },
})
