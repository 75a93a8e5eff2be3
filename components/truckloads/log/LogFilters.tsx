import type { ReactNode } from 'react'

import { ChipRow } from '@/components/ui/ChipRow'
import { findById, sortByName } from '@/domain/collections'
import type { LoadFilter } from '@/domain/loadLog'
import { useFarm } from '@/hooks/useFarm'

import { DateFilterChip } from './DateFilterChip'
import { FilterChip } from './FilterChip'

const DIRECTION_OPTIONS = [
  { value: 'in', label: 'Loads in' },
  { value: 'out', label: 'Loads out' },
] as const

type Props = { filter: LoadFilter; onChange: (filter: LoadFilter) => void }

export function LogFilters({ filter, onChange }: Props): ReactNode {
  const { bins, yards } = useFarm()
  const binOptions = sortByName(bins).map((bin) => ({
    value: bin.id,
    label: bin.name,
    description: yards.length > 1 ? findById(yards, bin.yardId)?.name : undefined,
  }))

  return (
    <ChipRow>
      <DateFilterChip
        range={filter}
        onChange={({ from, to }) => onChange({ ...filter, from, to })}
      />
      <FilterChip
        title="Bin"
        allLabel="All bins"
        options={binOptions}
        value={filter.binId}
        onChange={(binId) => onChange({ ...filter, binId })}
      />
      <FilterChip
        title="Direction"
        allLabel="In and out"
        options={DIRECTION_OPTIONS}
        value={filter.direction}
        onChange={(direction) => onChange({ ...filter, direction })}
      />
    </ChipRow>
  )
}
