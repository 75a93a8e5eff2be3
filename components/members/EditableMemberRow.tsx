import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import UserMinus from 'lucide-react-native/icons/user-minus'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

import { deleteMember, updateMemberRole, type AssignableRole } from '@/api/members'
import { PressableScale } from '@/components/ui/PressableScale'
import { Colors } from '@/constants/colors'
import { Size } from '@/constants/layout'
import type { Member } from '@/domain/types'
import { useAction } from '@/hooks/useAction'
import { useFarm } from '@/hooks/useFarm'
import { syncChanges } from '@/store/sync/runner'
import { confirmAction, showMenu } from '@/store/useDialogStore'
import { showErrorToast, showToast } from '@/utils/toast'

import { MemberRow } from './MemberRow'
import { getMemberName, ROLE_DESCRIPTIONS, ROLE_PHRASES } from './memberText'
import { ROLE_OPTIONS } from './roleOptions'

/** A member as the owner sees them: a tap opens the role and removal menu. */
export function EditableMemberRow({ member }: { member: Member }): ReactNode {
  const { farm, permissions } = useFarm()
  const name = getMemberName(member)

  async function changeRole(role: AssignableRole): Promise<void> {
    if (role === member.role) return
    await updateMemberRole(farm.id, member.userId, role)
    await syncChanges()
    showToast('success', `${name} is now ${ROLE_PHRASES[role]}`)
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${name}?`,
      message: `They lose access to ${farm.name}. Their past loads stay, but any still waiting on their phone won't be saved.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteMember(farm.id, member.userId)
    await syncChanges()
    showToast('success', `${name} was removed`)
  }

  const roleChange = useAction(changeRole, { onError: showErrorToast })
  const removal = useAction(confirmRemoval, { onError: showErrorToast })
  const isBusy = roleChange.isRunning || removal.isRunning

  function openMenu(): void {
    const roleOptions = ROLE_OPTIONS.map(({ value, ...option }) => ({
      ...option,
      description: ROLE_DESCRIPTIONS[value],
      isSelected: value === member.role,
      onSelect: () => roleChange.run(value),
    }))
    showMenu({
      title: name,
      options: [
        ...(permissions.isReadOnly ? [] : roleOptions),
        { label: 'Remove from farm', icon: UserMinus, isDestructive: true, onSelect: removal.run },
      ],
    })
  }

  const indicator = isBusy ? (
    <ActivityIndicator color={Colors.primary} />
  ) : (
    <EllipsisVertical color={Colors.textSecondary} size={Size.icon} />
  )

  return (
    <PressableScale
      aria-label={`Manage ${name}, ${member.role}, ${member.email}`}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={openMenu}
    >
      <MemberRow member={member} trailing={indicator} />
    </PressableScale>
  )
}
