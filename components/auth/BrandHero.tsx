import type { ReactNode } from 'react'
import { View } from 'react-native'

import { BinGroupDrawing } from '@/components/drawings/BinGroupDrawing'
import { AppText } from '@/components/ui/AppText'
import { HeroCard } from '@/components/ui/HeroCard'
import { Colors } from '@/constants/colors'
import { useScreenSize } from '@/hooks/useScreenSize'

export function BrandHero(): ReactNode {
  const { isShort } = useScreenSize()

  return (
    <HeroCard>
      <BinGroupDrawing height={isShort ? 84 : 156} />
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
