import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { BinGroupDrawing } from '@/components/drawings/BinGroupDrawing'
import { AppText } from '@/components/ui/AppText'
import { HeroCard } from '@/components/ui/HeroCard'
import { Colors } from '@/constants/colors'
import { SHORT_SCREEN_HEIGHT } from '@/constants/layout'

export function BrandHero(): ReactNode {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT

  return (
    <HeroCard>
      <BinGroupDrawing height={isShortScreen ? 84 : 156} />
      <View>
        <AppText variant="title" color={Colors.textOnDark} align="center">
          Binstead
        </AppText>
        <AppText variant="heroCaption" align="center">
          Every bushel, every bin, every yard.
        </AppText>
      </View>
    </HeroCard>
  )
}
