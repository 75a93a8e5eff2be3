import Ban from 'lucide-react-native/icons/ban'
import Info from 'lucide-react-native/icons/info'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { LoadFacts } from '@/components/truckloads/detail/LoadFacts'
import { LoadHero } from '@/components/truckloads/detail/LoadHero'
import { Button } from '@/components/ui/Button'
import { Columns } from '@/components/ui/Columns'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { findById } from '@/domain/collections'
import { isTruckload } from '@/domain/entries'
import { canEdit } from '@/domain/permissions'
import { useFarm } from '@/hooks/useFarm'

export function LoadDetailScreen({ navigation, route }: ScreenProps<'LoadDetail'>): ReactNode {
  const { farm, bins, permissions, recentEntries } = useFarm()
  const load =
    findById(recentEntries.filter(isTruckload), route.params.load.id) ?? route.params.load
  const params = { farmId: farm.id, load }
  const isActive = load.status === 'active'
  const hasBin = findById(bins, load.binId) !== undefined

  return (
    <Screen>
      <ScreenHeader title={load.transferId ? 'Move' : 'Load'} subtitle={farm.name} />
      <ScreenContent>
        <LoadHero load={load} />
        {!isActive && (
          <Notice tone="danger" icon={Ban} title="Voided" message={load.voidReason ?? ''} />
        )}
        {isActive && !hasBin && (
          <Notice
            tone="neutral"
            icon={Info}
            title={`${load.binName} was deleted`}
            message="Its loads stay in the log and can't be changed."
          />
        )}
        <LoadFacts load={load} />
      </ScreenContent>
      {isActive && hasBin && canEdit(permissions) && (
        <ScreenFooter>
          <Columns>
            <Button
              label="Void"
              icon={Ban}
              variant="secondaryDanger"
              onPress={() => navigation.replace('VoidLoad', params)}
            />
            {load.transferId === null && (
              <Button
                label="Correct"
                icon={Pencil}
                onPress={() => navigation.replace('CorrectLoad', params)}
              />
            )}
          </Columns>
        </ScreenFooter>
      )}
    </Screen>
  )
}
