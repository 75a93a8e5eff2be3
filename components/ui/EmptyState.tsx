import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { BinGroupDrawing } from '@/components/drawings/BinGroupDrawing'
import { Spacing } from '@/constants/layout'
import { useScreenSize } from '@/hooks/useScreenSize'

import { AppText } from './AppText'
import { Card } from './Card'

type Props = {
  title: string
  message: string
  drawing?: ReactNode
  /** The action that leads to the next step. */
  children?: ReactNode
}

export function EmptyState({ title, message, drawing, children }: Props): ReactNode {
  const { isShort } = useScreenSize()

  return (
    <Card style={!isShort && styles.card}>
      <View style={styles.drawing}>
        {drawing ?? <BinGroupDrawing height={isShort ? 56 : 104} isEmpty />}
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        <AppText variant="paragraph" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: Spacing.lg, padding: Spacing.xl },
  drawing: { alignItems: 'center' },
  text: { gap: Spacing.xs },
})
