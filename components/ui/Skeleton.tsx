import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors } from '@/constants/colors'
import { Radius, Spacing } from '@/constants/layout'

import { Card } from './Card'

export function Skeleton({ cardCount = 2 }: { cardCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.title]} />
          <View style={[styles.line, styles.figure]} />
          <View style={styles.line} />
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: Spacing.md },
  line: { height: 10, borderRadius: Radius.pill, backgroundColor: Colors.track },
  title: { width: '45%', height: 18 },
  figure: { width: '65%', height: 28 },
})
