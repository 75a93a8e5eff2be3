import Droplet from 'lucide-react-native/icons/droplet'
import { useState, type ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { TextButton } from '@/components/ui/TextButton'
import { isAboveDry } from '@/domain/bins'
import { sortByName } from '@/domain/collections'
import { useFarm } from '@/hooks/useFarm'
import { describeAboveDry } from '@/utils/describeBin'

const COLLAPSED_BIN_COUNT = 3

export function AttentionSection({ onOpenBin }: { onOpenBin: (binId: string) => void }): ReactNode {
  const { bins, grainTypes } = useFarm()
  const [isExpanded, setIsExpanded] = useState(false)
  const wetBins = sortByName(bins.filter((bin) => isAboveDry(bin, grainTypes)))
  const shownBins = isExpanded ? wetBins : wetBins.slice(0, COLLAPSED_BIN_COUNT)
  if (wetBins.length === 0) return null

  return (
    <>
      <SectionHeader
        title="Needs attention"
        trailing={
          wetBins.length > COLLAPSED_BIN_COUNT && (
            <TextButton
              label={isExpanded ? 'Show fewer' : `Show all ${wetBins.length}`}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )
        }
      />
      <ListCard tone="warning">
        {shownBins.map((bin) => (
          <ListRow
            key={bin.id}
            title={`${bin.name} is above dry`}
            subtitle={describeAboveDry(bin, grainTypes)}
            leading={<IconTile icon={Droplet} tone="warning" />}
            onPress={() => onOpenBin(bin.id)}
          />
        ))}
      </ListCard>
    </>
  )
}
