import type { ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'

type Props = { angles: number[]; length: number; thickness: number; color: string }

/** Bars through the centre of the parent. */
export function Spokes({ angles, length, thickness, color }: Props): ReactNode {
  const barStyle: ViewStyle = {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: length,
    height: thickness,
    marginLeft: -length / 2,
    marginTop: -thickness / 2,
    backgroundColor: color,
  }

  return angles.map((angle) => (
    <View key={angle} style={[barStyle, { transform: [{ rotate: `${angle}deg` }] }]} />
  ))
}
