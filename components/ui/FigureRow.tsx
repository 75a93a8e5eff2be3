import type { ComponentProps, ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'

import { useScreenSize } from '@/hooks/useScreenSize'

import { ListRow } from './ListRow'

const MIN_TEXT_WIDTH = 124

/** A `ListRow` that ends in a `RowFigure`. On a narrow screen the text takes the icon's room. */
export function FigureRow({ leading, ...rowProps }: ComponentProps<typeof ListRow>): ReactNode {
  const { isNarrow } = useScreenSize()
  const { fontScale } = useWindowDimensions()

  return (
    <ListRow
      {...rowProps}
      leading={!isNarrow && leading}
      minTextWidth={MIN_TEXT_WIDTH * fontScale}
    />
  )
}
