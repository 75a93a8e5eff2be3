import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Spacing } from '@/constants/layout'

import { CHIP_HIT_SLOP } from './Chip'

type Props = {
  /** The parent's horizontal padding, which the chips scroll across. */
  parentPadding?: number
  children: ReactNode
}

export function ChipRow({ parentPadding = Spacing.page, children }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: parentPadding }]}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginVertical: -CHIP_HIT_SLOP },
  content: { gap: Spacing.sm, paddingVertical: CHIP_HIT_SLOP },
})
