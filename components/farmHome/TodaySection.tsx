import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { LoadRow } from '@/components/truckloads/LoadRow'
import { ListCard } from '@/components/ui/ListCard'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { TextButton } from '@/components/ui/TextButton'
import { createDayRange, filterLoads } from '@/domain/loadLog'
import { useFarm } from '@/hooks/useFarm'
import { useNow } from '@/hooks/useNow'

const LOAD_COUNT = 5

export function TodaySection(): ReactNode {
  const navigation = useNavigation()
  const { farm, recentEntries } = useFarm()
  const now = useNow()
  const loads = filterLoads(recentEntries, createDayRange(now, now)).slice(0, LOAD_COUNT)
  if (loads.length === 0) return null

  return (
    <>
      <SectionHeader
        title="Today"
        trailing={
          <TextButton
            label="All loads"
            onPress={() => navigation.navigate('LoadLog', { farmId: farm.id })}
          />
        }
      />
      <ListCard>
        {loads.map((load) => (
          <LoadRow key={load.id} load={load} />
        ))}
      </ListCard>
    </>
  )
}
