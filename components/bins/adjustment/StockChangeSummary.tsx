import type { ReactNode } from 'react'

import { FooterSummary } from '@/components/form/FooterSummary'
import type { Bin } from '@/domain/types'
import { formatBushels } from '@/utils/formatNumber'

type Props = { bin: Bin; expectedBu: number }

/** A changed amount does not block Save, and the keyboard can cover its notice. */
export function StockChangeSummary({ bin, expectedBu }: Props): ReactNode {
  if (bin.currentBu === expectedBu) return null

  return <FooterSummary text={`The book has changed to ${formatBushels(bin.currentBu)}`} isError />
}
