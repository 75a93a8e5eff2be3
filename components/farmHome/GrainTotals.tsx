import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { GrainTile } from '@/components/grainTypes/GrainTile'
import { FigureRow } from '@/components/ui/FigureRow'
import { ListCard } from '@/components/ui/ListCard'
import { RowFigure } from '@/components/ui/RowFigure'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { TextButton } from '@/components/ui/TextButton'
import { canEdit } from '@/domain/permissions'
import { calculateAverageMoisture, calculateTonnes, groupByGrain } from '@/domain/totals'
import type { Bin } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { usePreferencesStore } from '@/store/usePreferencesStore'
import { formatBushels, formatMoisture, formatTenths } from '@/utils/formatNumber'
import { capitalizeFirst, formatCount, joinDetails } from '@/utils/formatText'

function describeAverageMoisture(bins: Bin[]): string {
  const moisturePct = calculateAverageMoisture(bins)
  return moisturePct === null ? 'Not tested' : `${formatMoisture(moisturePct)} moisture`
}

export function GrainTotals(): ReactNode {
  const navigation = useNavigation()
  const { farm, bins, permissions } = useFarm()
  const showsTonnes = usePreferencesStore((state) => state.weightUnit === 'kg')
  const groups = groupByGrain(bins)
  const canFillBin = canEdit(permissions) && bins.length > 0

  function openBinList(grainName?: string): void {
    navigation.navigate('BinList', { farmId: farm.id, grainName })
  }

  return (
    <>
      <SectionHeader
        title="By grain"
        trailing={<TextButton label="All bins" onPress={openBinList} />}
      />
      <ListCard>
        {groups.length === 0 && (
          <FigureRow
            title="No grain in storage"
            subtitle={canFillBin ? 'Tap a bin to set what it holds, or log a load.' : undefined}
          />
        )}
        {groups.map((group) => (
          <FigureRow
            key={group.grainType}
            title={capitalizeFirst(group.grainType)}
            subtitle={joinDetails([
              formatCount(group.bins.length, 'bin'),
              showsTonnes && `${formatTenths(calculateTonnes(group.bins))}\u00a0tonnes`,
            ])}
            leading={<GrainTile grainName={group.grainType} />}
            trailing={
              <RowFigure
                figure={formatBushels(group.bushels)}
                caption={describeAverageMoisture(group.bins)}
              />
            }
            onPress={() => openBinList(group.grainType)}
          />
        ))}
      </ListCard>
    </>
  )
}
