import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Spacing } from '@/constants/layout'
import { useScreenSize } from '@/hooks/useScreenSize'

type Props = { overline: string; title: string; message: string }

export function AuthHeading({ overline, title, message }: Props): ReactNode {
  const { isNarrow } = useScreenSize()

  return (
    <View style={styles.heading}>
      <AppText variant="overline">{overline}</AppText>
      <AppText role="heading" variant={isNarrow ? 'largeFigure' : 'title'}>
        {title}
      </AppText>
      <AppText variant="paragraph">{message}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { marginTop: Spacing.md, marginBottom: Spacing.xs },
})
