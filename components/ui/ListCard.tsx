import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors, Tones, type Tone } from '@/constants/colors'

import { Card } from './Card'

/** A card of rows with a divider between each two. */
export function ListCard({ tone, children }: { tone?: Tone; children: ReactNode }): ReactNode {
  const borderTopColor = tone ? Tones[tone].border : Colors.divider

  return (
    <Card tone={tone} style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && [styles.dividedRow, { borderTopColor }]}>{row}</View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  dividedRow: { borderTopWidth: 1 },
})
