import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { Colors, Tones, type Tone } from '@/constants/colors'
import { Radius, Shadows, Spacing } from '@/constants/layout'

type Props = ViewProps & { tone?: Tone }

export function Card({ tone, style, ...viewProps }: Props): ReactNode {
  const surfaceStyle = tone
    ? { backgroundColor: Tones[tone].surface, borderColor: Tones[tone].border, borderWidth: 1 }
    : styles.plain

  return <View style={[styles.card, surfaceStyle, style]} {...viewProps} />
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: Spacing.lg, borderRadius: Radius.card },
  plain: { backgroundColor: Colors.card, boxShadow: Shadows.card },
})
