import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors } from '@/constants/colors'
import { Radius } from '@/constants/layout'

import { FillBarSegment, type FillSegment } from './FillBarSegment'

type Props = { segments: FillSegment[]; isOnHero?: boolean }

/** Hidden from screen readers: the text beside a bar states the same figures. */
export function FillBar({ segments, isOnHero = false }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.track, isOnHero && styles.heroTrack]}>
      {segments.map(
        (segment, index) => segment.fraction > 0 && <FillBarSegment key={index} {...segment} />,
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: Radius.pill,
    backgroundColor: Colors.track,
  },
  heroTrack: { backgroundColor: Colors.heroTrack },
})
