import type { ReactNode } from 'react'

import { Chip } from '@/components/ui/Chip'
import { ChipRow } from '@/components/ui/ChipRow'
import { useFarm } from '@/hooks/useFarm'
import { capitalizeFirst } from '@/utils/formatText'
import { getGrainColor } from '@/utils/grainColor'

type Props = {
  grainNames: string[]
  selectedName: string | undefined
  /** Adds a first chip that selects no grain. */
  allLabel?: string
  onSelect: (grainName: string | undefined) => void
}

export function GrainChips({ grainNames, selectedName, allLabel, onSelect }: Props): ReactNode {
  const { grainTypes } = useFarm()

  return (
    <ChipRow>
      {allLabel !== undefined && (
        <Chip
          role="radio"
          label={allLabel}
          isSelected={selectedName === undefined}
          onPress={() => onSelect(undefined)}
        />
      )}
      {grainNames.map((grainName) => (
        <Chip
          key={grainName}
          role="radio"
          label={capitalizeFirst(grainName)}
          dotColor={getGrainColor(grainName, grainTypes)}
          isSelected={grainName === selectedName}
          onPress={() => onSelect(grainName)}
        />
      ))}
    </ChipRow>
  )
}
