import Clock from 'lucide-react-native/icons/clock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { Notice } from '@/components/ui/Notice'
import { getAvailableBu } from '@/domain/bins'
import { findById } from '@/domain/collections'
import type { Rejection } from '@/domain/rejection'
import type { Bin } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { describeRejection } from '@/utils/describeError'
import { formatDate, formatTime } from '@/utils/formatDate'
import { formatBushels } from '@/utils/formatNumber'

import { BinRemedies } from './BinRemedies'
import { InclusionAnswers } from './InclusionAnswers'

function describeBlock(rejection: Rejection, bin: Bin, isCorrection: boolean): string | undefined {
  const { reason, conflictingLoadId } = rejection
  const { name, lastSetStockAt } = bin
  if (reason === 'loadVoided' || conflictingLoadId) return undefined
  if (reason === 'overCapacity')
    return `${name} has room for ${formatBushels(getAvailableBu(bin))}.`
  if (reason === 'predatesAdjustment' && lastSetStockAt) {
    const time = `${formatDate(lastSetStockAt)} at ${formatTime(lastSetStockAt)}`
    return `The amount in ${name} was set later than this, on ${time}.`
  }
  if (isCorrection) return `The book had less than that in ${name} at the time.`
  if (bin.currentBu === 0) return `${name} is empty.`
  return `${name} holds ${formatBushels(bin.currentBu)} of ${bin.grainType}.`
}

type Props = {
  rejection: Rejection
  isCorrection: boolean
  canFixAmount: boolean
  /** Records whether the bin's latest set amount already counts this load. */
  onAnswerIncluded: (isIncluded: boolean) => void
  children: ReactNode
}

/** Explains the stock rule that blocks a load or a move, and offers the ways forward. */
export function BlockNotice({
  rejection,
  isCorrection,
  canFixAmount,
  onAnswerIncluded,
  children,
}: Props): ReactNode {
  const bin = findById(useFarm().bins, rejection.binId)
  const { title, message: generalMessage } = describeRejection(rejection)
  const message = (bin && describeBlock(rejection, bin, isCorrection)) ?? generalMessage

  if (rejection.reason === 'predatesAdjustment') {
    return (
      <Notice tone="warning" icon={Clock} title={title} message={message}>
        <InclusionAnswers onAnswer={onAnswerIncluded} />
      </Notice>
    )
  }

  return (
    <Notice tone="danger" icon={TriangleAlert} title={title} message={message}>
      {children}
      {bin && (
        <BinRemedies
          bin={bin}
          canFixCapacity={rejection.reason === 'overCapacity'}
          onFixAmount={canFixAmount ? () => onAnswerIncluded(false) : undefined}
        />
      )}
    </Notice>
  )
}
