import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { closeDialog } from '@/store/useDialogStore'
import { useInvitationLinkStore } from '@/store/useInvitationLinkStore'

/** Opens the Invitation screen once for each stored link. */
export function useInvitationLink(): void {
  const navigation = useNavigation()
  const invitationId = useInvitationLinkStore((state) => state.invitationId)

  useEffect(() => {
    if (!invitationId) return
    useInvitationLinkStore.setState({ invitationId: null })
    closeDialog()
    navigation.navigate('Invitation', { invitationId })
  }, [invitationId, navigation])
}
