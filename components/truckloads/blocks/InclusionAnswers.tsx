import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'

/** The answers to "Was this already counted?". */
export function InclusionAnswers({
  onAnswer,
}: {
  onAnswer: (isIncluded: boolean) => void
}): ReactNode {
  return (
    <>
      <Button
        label="Yes, only log it"
        variant="secondary"
        isCompact
        onPress={() => onAnswer(true)}
      />
      <Button
        label="No, count it now"
        variant="secondary"
        isCompact
        onPress={() => onAnswer(false)}
      />
    </>
  )
}
