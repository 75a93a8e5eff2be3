import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Spacing } from '@/constants/layout'

import { AppText } from './AppText'

type Props = { caption: string; title: string; action?: ReactNode }

/** The header of a tab's first screen, which has no Back button. */
export function TabHeader({ caption, title, action }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="caption" numberOfLines={1}>
          {caption}
        </AppText>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.page,
    paddingVertical: Spacing.sm,
  },
  text: { flex: 1 },
})
