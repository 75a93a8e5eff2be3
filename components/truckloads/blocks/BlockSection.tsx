import type { ReactNode } from 'react'

import { TextButton } from '@/components/ui/TextButton'
import type { Rejection } from '@/domain/rejection'
import { useOtherMemberSetStock } from '@/hooks/useOtherMemberSetStock'

import { BlockNotice } from './BlockNotice'

type Props = {
  rejection: Rejection | undefined
  binIds: (string | null)[]
  values: { occurredAt: string | null; isIncludedInAdjustment: boolean | null }
  isCorrection?: boolean
  onAnswerIncluded: (isIncluded: boolean | null) => void
  /** Remedies that come before the ones for the bin. */
  children?: ReactNode
}

/** What blocks a load or a move, and the way back from an answer to "Was this already counted?". */
export function BlockSection({
  rejection,
  binIds,
  values,
  isCorrection = false,
  onAnswerIncluded,
  children,
}: Props): ReactNode {
  const { occurredAt, isIncludedInAdjustment } = values
  // The answer was about an earlier amount.
  useOtherMemberSetStock(binIds, () => onAnswerIncluded(null))

  return (
    <>
      {rejection && (
        <BlockNotice
          rejection={rejection}
          isCorrection={isCorrection}
          // Fixing an amount answers "No" for both bins, which would count one of them twice.
          canFixAmount={!isCorrection && isIncludedInAdjustment !== true}
          onAnswerIncluded={onAnswerIncluded}
        >
          {children}
        </BlockNotice>
      )}
      {occurredAt !== null && isIncludedInAdjustment !== null && (
        <TextButton
          label="Change whether it was counted"
          align="center"
          onPress={() => onAnswerIncluded(null)}
        />
      )}
    </>
  )
}
