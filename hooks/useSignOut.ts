import { signOut } from '@/store/session'
import { confirmAction } from '@/store/useDialogStore'
import { showErrorToast } from '@/utils/toast'

import { useAction, type Action } from './useAction'
import { useServices } from './useServices'
import { useUnsentWork } from './useUnsentWork'
import { useUser } from './useUser'

/** Signs out after a confirmation, which warns about unsent work. */
export function useSignOut(onSignedOut?: () => void): Action<[]> {
  const { tokenStorage } = useServices()
  const { email } = useUser()
  const unsentWork = useUnsentWork()

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: unsentWork ? `Sign out with ${unsentWork}?` : 'Sign out?',
      message: unsentWork
        ? `Unsent work stays on this phone. Your crew won't see it until you sign in here again as ${email}.`
        : "You'll need a connection and a new email code to sign in again.",
      confirmLabel: 'Sign out now',
      isDestructive: unsentWork !== null,
    })
    if (!isConfirmed) return
    await signOut(tokenStorage)
    onSignedOut?.()
  }

  return useAction(confirmSignOut, { onError: showErrorToast })
}
