import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors } from '@/constants/colors'
import { Radius, Spacing } from '@/constants/layout'

type Props = { isFirst: boolean; isLast: boolean; hasPadding?: boolean; children: ReactNode }

/** One row of a virtualized list; adjacent cells look like a `ListCard`. */
export function ListCardCell({ isFirst, isLast, hasPadding = true, children }: Props): ReactNode {
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      <View style={hasPadding && styles.padded}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  // A border outlines the card, because a cell's shadow would fall on the cell above it.
  cell: {
    overflow: 'hidden',
    marginHorizontal: -1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: Colors.track,
    backgroundColor: Colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: Radius.card, borderTopRightRadius: Radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: Radius.card,
    borderBottomRightRadius: Radius.card,
  },
  divider: { height: 1, marginHorizontal: Spacing.lg, backgroundColor: Colors.divider },
  padded: { paddingHorizontal: Spacing.lg },
})
