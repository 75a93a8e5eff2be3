import type { ReactNode } from 'react'

import { UnavailableScreen } from '@/components/ui/UnavailableScreen'
import { canEdit } from '@/domain/permissions'
import { useFarm } from '@/hooks/useFarm'

/** Closes an open form when the user's right to edit ends. */
export function EditorGate({ children }: { children: ReactNode }): ReactNode {
  const { permissions } = useFarm()
  if (canEdit(permissions)) return children

  return (
    <UnavailableScreen
      title="You can only view this farm"
      message={
        permissions.isReadOnly
          ? "The owner's subscription has ended."
          : 'Ask the owner to make you an editor.'
      }
    />
  )
}
