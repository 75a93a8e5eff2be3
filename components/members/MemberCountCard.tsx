import type { ReactNode } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { HeroCard } from '@/components/ui/HeroCard'
import { Colors } from '@/constants/colors'
import { useFarm } from '@/hooks/useFarm'
import { formatCount } from '@/utils/formatText'

import { ROLE_DESCRIPTIONS, ROLE_PHRASES } from './memberText'

export function MemberCountCard(): ReactNode {
  const { members, permissions } = useFarm()

  return (
    <HeroCard>
      <View>
        <AppText variant="overline" color={Colors.heroCaption}>
          {`You're ${ROLE_PHRASES[permissions.role]}`}
        </AppText>
        <AppText variant="largeFigure" color={Colors.textOnDark}>
          {formatCount(members.length, 'member')}
        </AppText>
        <AppText variant="heroCaption">{ROLE_DESCRIPTIONS[permissions.role]}</AppText>
      </View>
    </HeroCard>
  )
}
