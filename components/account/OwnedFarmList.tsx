import Warehouse from 'lucide-react-native/icons/warehouse'
import type { ReactNode } from 'react'

import { AppText } from '@/components/ui/AppText'
import { IconTile } from '@/components/ui/IconTile'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { SectionHeader } from '@/components/ui/SectionHeader'
import type { FarmState } from '@/domain/types'
import { formatCount, joinDetails } from '@/utils/formatText'

export function OwnedFarmList({ states }: { states: FarmState[] }): ReactNode {
  return (
    <>
      <SectionHeader title="Deleted for every member" />
      <ListCard>
        {states.map(({ farm, bins, members }) => (
          <ListRow
            key={farm.id}
            title={farm.name}
            subtitle={joinDetails([
              formatCount(bins.length, 'bin'),
              formatCount(members.length, 'member'),
            ])}
            leading={<IconTile icon={Warehouse} tone="danger" />}
          />
        ))}
      </ListCard>
      <AppText variant="caption">
        To keep your records, export them from Farm settings first.
      </AppText>
    </>
  )
}
