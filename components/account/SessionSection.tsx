import { useNavigation } from '@react-navigation/native'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { useSignOut } from '@/hooks/useSignOut'
import { useUnsentWork } from '@/hooks/useUnsentWork'

export function SessionSection(): ReactNode {
  const navigation = useNavigation()
  const unsentWork = useUnsentWork()
  const signOut = useSignOut()

  return (
    <>
      <SectionHeader title="This phone" />
      <ListCard>
        <ListRow
          title="Unsent work"
          subtitle={unsentWork ?? 'Nothing is waiting'}
          leading={<IconTile icon={CloudUpload} tone={unsentWork ? 'warning' : 'info'} />}
          onPress={() => navigation.navigate('SyncQueue')}
        />
        <ListRow
          title="Sign out"
          leading={<IconTile icon={LogOut} tone="neutral" />}
          trailing={null}
          onPress={signOut.run}
        />
      </ListCard>
    </>
  )
}
