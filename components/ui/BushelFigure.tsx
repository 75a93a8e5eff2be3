import type { ReactNode } from 'react'

import { Colors } from '@/constants/colors'
import { useScreenSize } from '@/hooks/useScreenSize'
import { formatNumber } from '@/utils/formatNumber'

import { AppText } from './AppText'

const MAX_SHORT_FIGURE_LENGTH = 7
const HERO_VARIANTS = ['heroFigure', 'largeFigure'] as const
const CARD_VARIANTS = ['largeFigure', 'mediumFigure'] as const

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
  const isLong = figure.length > MAX_SHORT_FIGURE_LENGTH
  const [regularVariant, smallVariant] = isOnHero && !isNarrow ? HERO_VARIANTS : CARD_VARIANTS

  return (
    <AppText
      variant={isLong ? smallVariant : regularVariant}
      color={isOnHero ? Colors.textOnDark : Colors.text}
    >
      {figure}{' '}
      <AppText variant="row" color={isOnHero ? Colors.heroCaption : Colors.textSecondary}>
        bu
      </AppText>
    </AppText>
  )
}
