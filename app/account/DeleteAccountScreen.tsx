import CreditCard from 'lucide-react-native/icons/credit-card'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import { fetchFarmSummaries } from '@/api/farms'
import { OwnedFarmList } from '@/components/account/OwnedFarmList'
import { FormScreen } from '@/components/form/FormScreen'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { useAction } from '@/hooks/useAction'
import { useOwnedFarms } from '@/hooks/useOwnedFarms'
import { useServices } from '@/hooks/useServices'
import { useUnsentWork } from '@/hooks/useUnsentWork'
import { useUser } from '@/hooks/useUser'
import { deleteAccount } from '@/store/session'
import { confirmAction } from '@/store/useDialogStore'
import { openExternalUrl } from '@/utils/openExternalUrl'
import { showErrorToast, showToast } from '@/utils/toast'

function describeDeletion(farmNames: string[], unsentWork: string | null): string {
  const sentences = [
    farmNames.length > 0 && `This also deletes ${farmNames.join(', ')} for every member.`,
    unsentWork && `You lose ${unsentWork}.`,
    "It can't be undone.",
  ]
  return sentences.filter(Boolean).join(' ')
}

export function DeleteAccountScreen(): ReactNode {
  const { email, subscriptionExpiresAt } = useUser()
  const { billing, tokenStorage } = useServices()
  const ownedFarms = useOwnedFarms()
  const unsentWork = useUnsentWork()

  async function confirmDeletion(): Promise<void> {
    // The cache can lack a farm that the deletion erases.
    const farmNames = (await fetchFarmSummaries())
      .filter((farm) => farm.permissions.role === 'owner')
      .map((farm) => farm.name)
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: describeDeletion(farmNames, unsentWork),
      confirmLabel: 'Delete forever',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteAccount(tokenStorage)
    showToast('success', 'Your account was deleted')
  }

  const deletion = useAction(confirmDeletion, { onError: showErrorToast })

  return (
    <FormScreen
      title="Delete account"
      subtitle={email}
      saveLabel="Delete my account"
      submission={{ submitForm: deletion.run, isSaving: deletion.isRunning }}
      isDestructive
    >
      <Notice
        tone="danger"
        icon={Trash}
        title="This can't be undone"
        message="Your name, email and the farms you own are erased. Loads you logged on other farms stay, shown as “Former member”."
      />
      {/* Also after a lapse, since the store can still be retrying a payment. */}
      {subscriptionExpiresAt !== null && (
        <Notice
          tone="warning"
          icon={CreditCard}
          title="Cancel your subscription in the store"
          message="Deleting your account doesn't stop the store from charging you."
        >
          <Button
            label="Open the store"
            variant="secondary"
            isCompact
            onPress={() => openExternalUrl(billing.managementUrl)}
          />
        </Notice>
      )}
      {ownedFarms.length > 0 && <OwnedFarmList states={ownedFarms} />}
    </FormScreen>
  )
}
