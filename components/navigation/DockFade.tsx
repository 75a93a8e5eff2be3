import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Gradients } from '@/constants/colors'

/** Fades out the content that scrolls behind the dock. */
export function DockFade({ height }: { height: number }): ReactNode {
  return (
    <LinearGradient
      colors={Gradients.pageFade}
      locations={[0, 0.45]}
      style={[styles.fade, { height }]}
    />
  )
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
})
