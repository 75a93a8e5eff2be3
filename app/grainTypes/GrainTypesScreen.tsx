import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { GrainTile } from '@/components/grainTypes/GrainTile'
import { Button } from '@/components/ui/Button'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { canEdit } from '@/domain/permissions'
import { useFarm } from '@/hooks/useFarm'
import { formatMoisture, formatTestWeight } from '@/utils/formatNumber'
import { capitalizeFirst, joinDetails } from '@/utils/formatText'

export function GrainTypesScreen({ navigation }: ScreenProps<'GrainTypes'>): ReactNode {
  const { farm, grainTypes, permissions } = useFarm()

  function openForm(grainTypeId?: string): void {
    navigation.navigate('GrainTypeForm', { farmId: farm.id, grainTypeId })
  }

  return (
    <Screen>
      <ScreenHeader title="Grain types" subtitle={farm.name} />
      <ScreenContent>
        <ListCard>
          {grainTypes.map(({ id, name, defaultTestWeight, dryLimitPct }) => (
            <ListRow
              key={id}
              title={capitalizeFirst(name)}
              subtitle={joinDetails([
                formatTestWeight(defaultTestWeight),
                dryLimitPct === null ? 'No dry limit' : `Dry at ${formatMoisture(dryLimitPct)}`,
              ])}
              leading={<GrainTile grainName={name} />}
              onPress={canEdit(permissions) ? () => openForm(id) : undefined}
            />
          ))}
        </ListCard>
      </ScreenContent>
      {canEdit(permissions) && (
        <ScreenFooter>
          <Button label="Add a grain" icon={Plus} onPress={openForm} />
        </ScreenFooter>
      )}
    </Screen>
  )
}
