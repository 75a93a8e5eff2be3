import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Tones, type Tone } from '@/constants/colors'
import { Radius, Size } from '@/constants/layout'

type Props = {
  icon: LucideIcon
  /** A status, or colors of the tile's own. */
  tone?: Tone | { text: string; tile: string }
}

export function IconTile({ icon: Icon, tone = 'success' }: Props): ReactNode {
  const colors = typeof tone === 'string' ? Tones[tone] : tone

  return (
    <View style={[styles.tile, { backgroundColor: colors.tile }]}>
      <Icon color={colors.text} size={Size.icon} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: Size.tile,
    height: Size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.tile,
  },
})
