import type { ReactNode } from 'react'

import { UnavailableScreen } from '@/components/ui/UnavailableScreen'

export function DeletedYardScreen(): ReactNode {
  return (
    <UnavailableScreen
      title="This yard was deleted"
      message="Its past loads are still in the log."
    />
  )
}
