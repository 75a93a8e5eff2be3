import { useState, type ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { AddBinButton } from '@/components/bins/AddBinButton'
import { BinDetailSheet } from '@/components/bins/BinDetailSheet'
import { BinRow } from '@/components/bins/BinRow'
import { GrainChips } from '@/components/grainTypes/GrainChips'
import { TutorialLink } from '@/components/tutorials/TutorialLink'
import { EmptyState } from '@/components/ui/EmptyState'
import { ListCardCell } from '@/components/ui/ListCardCell'
import { Screen } from '@/components/ui/Screen'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { ScreenList } from '@/components/ui/ScreenList'
import { sortByName } from '@/domain/collections'
import { canEdit } from '@/domain/permissions'
import { groupByGrain } from '@/domain/totals'
import { useFarm } from '@/hooks/useFarm'
import { refreshAll } from '@/store/sync/runner'

export function BinListScreen({ navigation, route }: ScreenProps<'BinList'>): ReactNode {
  const { farm, bins, permissions } = useFarm()
  const [openBinId, setOpenBinId] = useState<string | null>(null)
  const groups = groupByGrain(bins)
  const selectedGroup = groups.find((group) => group.grainType === route.params.grainName)
  const shownBins = sortByName(selectedGroup?.bins ?? bins)

  return (
    <Screen>
      <ScreenHeader title="Bins" subtitle={farm.name} />
      <ScreenList
        header={
          groups.length > 0 && (
            <GrainChips
              allLabel="All bins"
              grainNames={groups.map((group) => group.grainType)}
              selectedName={selectedGroup?.grainType}
              onSelect={(grainName) => navigation.setParams({ grainName })}
            />
          )
        }
        footer={
          bins.length === 0 && (
            <EmptyState
              title="No bins yet"
              message="Every bin shows here with its grain and how full it is."
            >
              <TutorialLink tutorialId="setting-up-a-bin" />
            </EmptyState>
          )
        }
        data={shownBins}
        keyExtractor={(bin) => bin.id}
        onRefresh={refreshAll}
        renderItem={({ item, index }) => (
          <ListCardCell isFirst={index === 0} isLast={index === shownBins.length - 1}>
            <BinRow bin={item} onPress={() => setOpenBinId(item.id)} />
          </ListCardCell>
        )}
      />
      {canEdit(permissions) && (
        <ScreenFooter>
          <AddBinButton />
        </ScreenFooter>
      )}
      <BinDetailSheet binId={openBinId} onClose={() => setOpenBinId(null)} />
    </Screen>
  )
}
