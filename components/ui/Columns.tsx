import { Children, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

const MIN_COLUMN_WIDTH = 112

/** Equal columns that stack when the screen is too narrow or the system text too large. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions()

  return (
    <View style={styles.row}>
      {Children.map(Children.toArray(children), (child) => (
        <View style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>{child}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  column: { flexGrow: 1, flexShrink: 1 },
})
