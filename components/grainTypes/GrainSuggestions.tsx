import type { ReactNode } from 'react'

import { Chip } from '@/components/ui/Chip'
import { ChipRow } from '@/components/ui/ChipRow'
import { GRAIN_SUGGESTIONS } from '@/constants/grainSuggestions'
import { findGrainType } from '@/domain/grainTypes'
import { useFarm } from '@/hooks/useFarm'
import { capitalizeFirst } from '@/utils/formatText'

import type { GrainTypeFields } from './grainTypeForm'

type Props = { selectedName: string; onSelect: (fields: GrainTypeFields) => void }

export function GrainSuggestions({ selectedName, onSelect }: Props): ReactNode {
  const { grainTypes } = useFarm()
  const suggestions = GRAIN_SUGGESTIONS.filter(({ name }) => !findGrainType(grainTypes, name))

  return (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.name}
          role="radio"
          label={capitalizeFirst(suggestion.name)}
          isSelected={suggestion.name === selectedName}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  )
}
