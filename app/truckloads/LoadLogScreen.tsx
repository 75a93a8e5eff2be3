import Plus from 'lucide-react-native/icons/plus'
import Share from 'lucide-react-native/icons/share'
import { useState, type ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { SyncBanner } from '@/components/sync/SyncBanner'
import { EmptyLog } from '@/components/truckloads/log/EmptyLog'
import { LogFilters } from '@/components/truckloads/log/LogFilters'
import { LogItemRow } from '@/components/truckloads/log/LogItemRow'
import { PagingStatus } from '@/components/truckloads/PagingStatus'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { ScreenList } from '@/components/ui/ScreenList'
import type { LoadFilter } from '@/domain/loadLog'
import { canEdit } from '@/domain/permissions'
import { useCsvExport } from '@/hooks/useCsvExport'
import { useFarm } from '@/hooks/useFarm'
import { useLoadLog } from '@/hooks/useLoadLog'
import { refreshAll } from '@/store/sync/runner'

export function LoadLogScreen({ navigation }: ScreenProps<'LoadLog'>): ReactNode {
  const { farm, permissions } = useFarm()
  const [filter, setFilter] = useState<LoadFilter>({})
  const { items, paging } = useLoadLog(filter)
  const csvExport = useCsvExport()

  return (
    <Screen>
      <ScreenHeader
        title="Truckloads"
        subtitle={farm.name}
        action={
          <IconButton
            label="Export these loads"
            icon={Share}
            isBusy={csvExport.isRunning}
            onPress={() => csvExport.run('truckloads', filter)}
          />
        }
      />
      <ScreenList
        header={
          <>
            <SyncBanner farmId={farm.id} />
            <LogFilters filter={filter} onChange={setFilter} />
          </>
        }
        footer={
          <PagingStatus paging={paging}>
            {items.length === 0 && <EmptyLog filter={filter} onClearFilter={() => setFilter({})} />}
          </PagingStatus>
        }
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        onEndReached={paging.loadMore}
        onRefresh={refreshAll}
        renderItem={({ item, index }) => <LogItemRow item={item} isFirstItem={index === 0} />}
      />
      {canEdit(permissions) && (
        <ScreenFooter>
          <Button
            label="New load"
            icon={Plus}
            onPress={() => navigation.navigate('NewLoad', { farmId: farm.id })}
          />
        </ScreenFooter>
      )}
    </Screen>
  )
}
