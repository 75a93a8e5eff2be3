import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Tones, type Tone } from '@/constants/colors'
import { Radius } from '@/constants/layout'
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography'

import { AppText } from './AppText'

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: Tones[tone].tile }]}>
      <AppText
        variant="badge"
        color={Tones[tone].text}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: Radius.pill },
})
