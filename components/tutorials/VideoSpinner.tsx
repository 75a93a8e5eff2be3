import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { Colors } from '@/constants/colors'
import { Radius, Spacing } from '@/constants/layout'

export function VideoSpinner(): ReactNode {
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label="Loading video"
      size="large"
      color={Colors.lime}
      style={styles.spinner}
    />
  )
}

const styles = StyleSheet.create({
  spinner: {
    alignSelf: 'center',
    padding: Spacing.lg,
    borderRadius: Radius.pill,
    backgroundColor: Colors.primaryDeepest,
    pointerEvents: 'none',
  },
})
