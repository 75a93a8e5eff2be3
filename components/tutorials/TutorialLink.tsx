import { useNavigation } from '@react-navigation/native'
import CirclePlay from 'lucide-react-native/icons/circle-play'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { PressableScale } from '@/components/ui/PressableScale'
import { Colors } from '@/constants/colors'
import { Size, Spacing } from '@/constants/layout'

type Props = {
  tutorialId:
    | 'first-farm'
    | 'drawing-a-yard'
    | 'setting-up-a-bin'
    | 'logging-loads'
    | 'calculator'
    | 'sharing'
}

export function TutorialLink({ tutorialId }: Props): ReactNode {
  const navigation = useNavigation()

  return (
    <PressableScale
      aria-label="Watch how"
      onPress={() => navigation.navigate('TutorialPlayer', { tutorialId })}
      style={styles.link}
    >
      <CirclePlay color={Colors.primary} size={Size.icon} />
      <AppText variant="control" color={Colors.primary}>
        Watch how
      </AppText>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  link: {
    minHeight: Size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    // The touch target extends into the gaps around the text.
    marginVertical: -8,
  },
})
