import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type Props = { degrees: number; children: ReactNode }

/** Fills its parent, centres its children, and turns them about the centre. */
export function RotatedLayer({ degrees, children }: Props): ReactNode {
  return (
    <View style={[styles.layer, { transform: [{ rotate: `${degrees}deg` }] }]}>{children}</View>
  )
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
})
