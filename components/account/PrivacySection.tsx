import { useNavigation } from '@react-navigation/native'
import FileText from 'lucide-react-native/icons/file-text'
import Shield from 'lucide-react-native/icons/shield'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Colors } from '@/constants/colors'
import { useServices } from '@/hooks/useServices'

import { ExternalLinkRow } from './ExternalLinkRow'

export function PrivacySection(): ReactNode {
  const navigation = useNavigation()
  const { termsUrl, privacyUrl } = useServices().settings

  return (
    <>
      <SectionHeader title="Terms and privacy" />
      <ListCard>
        <ExternalLinkRow title="Terms of use" icon={FileText} url={termsUrl} />
        <ExternalLinkRow title="Privacy policy" icon={Shield} url={privacyUrl} />
        <ListRow
          title="Delete account"
          titleColor={Colors.danger}
          leading={<IconTile icon={Trash} tone="danger" />}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </>
  )
}
