import type { ReactNode } from 'react'

import { GrainChips } from '@/components/grainTypes/GrainChips'
import { Chip } from '@/components/ui/Chip'
import { ChipRow } from '@/components/ui/ChipRow'
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl'
import type { IntakeScope } from '@/domain/intake'
import { useFarm } from '@/hooks/useFarm'

const MODE_SEGMENTS: Segment<IntakeScope['mode']>[] = [
  { value: 'yard', label: 'By yard' },
  { value: 'grain', label: 'By grain' },
]

type Props = { scope: IntakeScope; onChange: (changes: Partial<IntakeScope>) => void }

export function ScopePicker({ scope, onChange }: Props): ReactNode {
  const { yards, grainTypes } = useFarm()

  return (
    <>
      <SegmentedControl
        label="Count space"
        segments={MODE_SEGMENTS}
        value={scope.mode}
        onChange={(mode) => onChange({ mode })}
      />
      {scope.mode === 'grain' && (
        <GrainChips
          grainNames={grainTypes.map((grainType) => grainType.name)}
          selectedName={scope.grainName}
          onSelect={(grainName) => onChange({ grainName })}
        />
      )}
      {scope.mode === 'yard' && yards.length > 0 && (
        <ChipRow>
          {yards.map((yard) => (
            <Chip
              key={yard.id}
              role="radio"
              label={yard.name}
              isSelected={yard.id === scope.yardId}
              onPress={() => onChange({ yardId: yard.id })}
            />
          ))}
        </ChipRow>
      )}
    </>
  )
}
