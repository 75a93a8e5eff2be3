import Play from 'lucide-react-native/icons/play'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { BinGroupDrawing } from '@/components/drawings/BinGroupDrawing'
import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { HeroCard } from '@/components/ui/HeroCard'
import { Colors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'
import type { Tutorial } from '@/domain/types'
import { useScreenSize } from '@/hooks/useScreenSize'
import { formatCount } from '@/utils/formatText'

type Props = { tutorials: Tutorial[]; onStart: () => void }

export function TutorialHero({ tutorials, onStart }: Props): ReactNode {
  const { isNarrow } = useScreenSize()
  const totalSeconds = tutorials.reduce((sum, tutorial) => sum + tutorial.durationSec, 0)

  return (
    <HeroCard style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="overline" color={Colors.heroCaption}>
            New here?
          </AppText>
          <AppText variant="mediumFigure" color={Colors.textOnDark}>
            Learn Binstead{'\n'}in {formatCount(Math.ceil(totalSeconds / 60), 'minute')}
          </AppText>
        </View>
        <BinGroupDrawing height={isNarrow ? 48 : 64} />
      </View>
      <Button label="Start watching" variant="lime" icon={Play} isCompact onPress={onStart} />
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: Spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  text: { flex: 1, gap: Spacing.xs },
})
