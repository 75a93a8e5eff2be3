import type { LucideIcon } from 'lucide-react-native'
import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { Colors } from '@/constants/colors'
import { Size } from '@/constants/layout'
import { openExternalUrl } from '@/utils/openExternalUrl'

type Props = { title: string; subtitle?: string; icon: LucideIcon; url: string }

export function ExternalLinkRow({ title, subtitle, icon, url }: Props): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone="neutral" />}
      trailing={<ExternalLink color={Colors.textSecondary} size={Size.smallIcon} />}
      onPress={() => openExternalUrl(url)}
    />
  )
}
