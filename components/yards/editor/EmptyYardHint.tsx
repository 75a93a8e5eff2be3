import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { TutorialLink } from '@/components/tutorials/TutorialLink'
import { AppText } from '@/components/ui/AppText'
import { Card } from '@/components/ui/Card'
import { Spacing } from '@/constants/layout'
import type { SharedDrag } from '@/hooks/yards/useMapDrag'

type Props = { isEditable: boolean; drag: SharedDrag }

export function EmptyYardHint({ isEditable, drag }: Props): ReactNode {
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: drag.get() ? 0 : 1 }))

  return (
    <Animated.View style={visibilityStyle}>
      <Card style={styles.card}>
        <AppText role="heading" variant="row" align="center">
          {isEditable ? 'Start with a bin' : 'Nothing in this yard yet'}
        </AppText>
        <AppText variant="caption" align="center">
          {isEditable
            ? 'Drag one up from below, then tap it to enter its size.'
            : 'Its bins show here once the owner or an editor draws them.'}
        </AppText>
        {isEditable && <TutorialLink tutorialId="drawing-a-yard" />}
      </Card>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  card: { maxWidth: 250, gap: Spacing.xs },
})
