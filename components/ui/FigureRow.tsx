import type { ComponentProps, ReactNode } from 'react'

import { useScreenSize } from '@/hooks/useScreenSize'

import { ListRow } from './ListRow'

/** A `ListRow` that ends in a `RowFigure`. On a narrow screen the text takes the icon's room. */
export function FigureRow({ leading, ...rowProps }: ComponentProps<typeof ListRow>): ReactNode {
  const { isNarrow } = useScreenSize()

  return <ListRow {...rowProps} leading={!isNarrow && leading} />
}
