import type { ReactNode } from 'react'

import { Colors } from '@/constants/colors'
import { useScreenSize } from '@/hooks/useScreenSize'
import { formatNumber } from '@/utils/formatNumber'

import { AppText } from './AppText'

const MAX_HERO_CHARACTER_COUNT = 7

/** The headline amount of a card: "35,460 bu", with a smaller unit. */
export function BushelFigure({
  bushels,
  isOnHero = false,
}: {
  /** Undefined while a form has too little input to give an amount. */
  bushels: number | undefined
  isOnHero?: boolean
}): ReactNode {
  const figure = bushels === undefined ? '—' : formatNumber(bushels)
  const { isNarrow } = useScreenSize()
  const fitsHeroSize = isOnHero && !isNarrow && figure.length <= MAX_HERO_CHARACTER_COUNT

  return (
    <AppText
      variant={fitsHeroSize ? 'heroFigure' : 'largeFigure'}
      color={isOnHero ? Colors.textOnDark : Colors.text}
    >
      {figure}{' '}
      <AppText variant="row" color={isOnHero ? Colors.heroCaption : Colors.textSecondary}>
        bu
      </AppText>
    </AppText>
  )
}
