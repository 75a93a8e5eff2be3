import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { BuiltInGrainColors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'

import { BinDrawing } from './BinDrawing'

const BINS = [
  { grainType: 'canola', shape: 'roundHopper', scale: 0.65, fillFraction: 0.88 },
  { grainType: 'wheat', shape: 'roundFlat', scale: 1, fillFraction: 0.7 },
  { grainType: 'oats', shape: 'roundHopper', scale: 0.65, fillFraction: 0.48 },
] as const

type Props = { height: number; isEmpty?: boolean }

/** Binstead's emblem: a flat-bottom bin between two hoppers. */
export function BinGroupDrawing({ height, isEmpty = false }: Props): ReactNode {
  return (
    <View style={styles.group}>
      {BINS.map(({ grainType, shape, scale, fillFraction }) => (
        <BinDrawing
          key={grainType}
          shape={shape}
          height={height * scale}
          fillFraction={isEmpty ? 0 : fillFraction}
          grainColor={BuiltInGrainColors.get(grainType)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: Spacing.sm,
  },
})
