import type { ComponentProps, ReactNode } from 'react'

import { TutorialLink } from '@/components/tutorials/TutorialLink'
import { EmptyState } from '@/components/ui/EmptyState'
import { canEdit } from '@/domain/permissions'
import { useFarm } from '@/hooks/useFarm'

import { AddBinButton } from './AddBinButton'

type Props = ComponentProps<typeof TutorialLink> & { title: string; message: string }

export function NoBinsState({ title, message, tutorialId }: Props): ReactNode {
  const { permissions } = useFarm()

  return (
    <EmptyState title={title} message={message}>
      {canEdit(permissions) && <AddBinButton />}
      <TutorialLink tutorialId={tutorialId} />
    </EmptyState>
  )
}
