import type { ReactNode } from 'react'

import { updateDisplayName } from '@/api/account'
import { NameForm } from '@/components/form/NameForm'
import { useUser } from '@/hooks/useUser'
import { updateUser } from '@/store/useSessionStore'

export function EditNameScreen(): ReactNode {
  const { displayName } = useUser()

  return (
    <NameForm
      title="Edit name"
      label="Your name"
      hint="Your crew sees it beside the loads you log."
      initialName={displayName ?? ''}
      saveLabel="Save name"
      save={async (name) => updateUser(await updateDisplayName(name))}
    />
  )
}
