import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { useFarm } from '@/hooks/useFarm'

const OWNER_MESSAGE =
  'Your subscription has ended, and the free plan edits only your first farm. Nothing was deleted.'
const MEMBER_MESSAGE = "The owner's subscription has ended. Editing returns when they renew."

/** Renders nothing unless a lapsed subscription has made the farm read-only. */
export function ReadOnlyBanner(): ReactNode {
  const navigation = useNavigation()
  const { permissions } = useFarm()
  const isOwner = permissions.role === 'owner'
  if (!permissions.isReadOnly) return null

  return (
    <Notice
      tone="warning"
      icon={Lock}
      title="This farm is read-only"
      message={isOwner ? OWNER_MESSAGE : MEMBER_MESSAGE}
    >
      {isOwner && (
        <Button label="Subscribe" isCompact onPress={() => navigation.navigate('Paywall')} />
      )}
    </Notice>
  )
}
