import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import Wheat from 'lucide-react-native/icons/wheat'
import type { ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { ExportSection } from '@/components/farms/ExportSection'
import { YardSettingsSection } from '@/components/farms/YardSettingsSection'
import { Button } from '@/components/ui/Button'
import { IconTile } from '@/components/ui/IconTile'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { canEdit } from '@/domain/permissions'
import { useFarm } from '@/hooks/useFarm'

export function FarmSettingsScreen({ navigation, route }: ScreenProps<'FarmSettings'>): ReactNode {
  const { farm, permissions } = useFarm()

  return (
    <Screen>
      <ScreenHeader title="Farm settings" subtitle={farm.name} />
      <ScreenContent>
        <ListCard>
          {canEdit(permissions) && (
            <ListRow
              title="Rename farm"
              subtitle={farm.name}
              leading={<IconTile icon={Pencil} />}
              onPress={() => navigation.navigate('RenameFarm', route.params)}
            />
          )}
          <ListRow
            title="Grain types"
            subtitle="Test weights and dry limits"
            leading={<IconTile icon={Wheat} tone="warning" />}
            onPress={() => navigation.navigate('GrainTypes', route.params)}
          />
        </ListCard>
        {canEdit(permissions) && <YardSettingsSection />}
        <ExportSection />
        {permissions.role === 'owner' && (
          <Button
            label="Delete farm"
            icon={Trash}
            variant="secondaryDanger"
            onPress={() => navigation.navigate('DeleteFarm', route.params)}
          />
        )}
      </ScreenContent>
    </Screen>
  )
}
