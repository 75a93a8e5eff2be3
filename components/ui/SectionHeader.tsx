import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Spacing } from '@/constants/layout'

import { AppText } from './AppText'
import { SplitRow } from './SplitRow'

type Props = { title: string; trailing?: ReactNode }

export function SectionHeader({ title, trailing }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <SplitRow>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </SplitRow>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { marginTop: Spacing.xs, marginBottom: -Spacing.xs },
  title: { flexShrink: 1 },
})
