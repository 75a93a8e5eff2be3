import { useNavigation } from '@react-navigation/native'
import MapIcon from 'lucide-react-native/icons/map'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { useFarm } from '@/hooks/useFarm'

export function YardSettingsSection(): ReactNode {
  const navigation = useNavigation()
  const { farm, yards } = useFarm()
  if (yards.length === 0) return null

  return (
    <>
      <SectionHeader title="Yards" />
      <ListCard>
        {yards.map((yard) => (
          <ListRow
            key={yard.id}
            title={yard.name}
            subtitle="Rename, resize or delete"
            leading={<IconTile icon={MapIcon} />}
            onPress={() => navigation.navigate('YardForm', { farmId: farm.id, yardId: yard.id })}
          />
        ))}
      </ListCard>
    </>
  )
}
