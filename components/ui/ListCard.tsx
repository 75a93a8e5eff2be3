import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors } from '@/constants/colors'

import { Card } from './Card'

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.dividedRow}>{row}</View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  dividedRow: { borderTopWidth: 1, borderTopColor: Colors.divider },
})
