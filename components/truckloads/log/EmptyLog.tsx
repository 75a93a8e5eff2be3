import type { ReactNode } from 'react'

import { TutorialLink } from '@/components/tutorials/TutorialLink'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import type { LoadFilter } from '@/domain/loadLog'

type Props = { filter: LoadFilter; onClearFilter: () => void }

export function EmptyLog({ filter, onClearFilter }: Props): ReactNode {
  if (Object.values(filter).some(Boolean)) {
    return (
      <EmptyState title="No loads match" message="Try other dates, another bin or both directions.">
        <Button label="Clear filters" variant="secondary" onPress={onClearFilter} />
      </EmptyState>
    )
  }

  return (
    <EmptyState
      title="No loads logged yet"
      message="Each truck you log keeps its bin's amount true, even with no signal."
    >
      <TutorialLink tutorialId="logging-loads" />
    </EmptyState>
  )
}
