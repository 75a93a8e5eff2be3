import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { PagingStatus } from '@/components/truckloads/PagingStatus'
import { AppText } from '@/components/ui/AppText'
import { Card } from '@/components/ui/Card'
import { ListCard } from '@/components/ui/ListCard'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { TextButton } from '@/components/ui/TextButton'
import type { Bin } from '@/domain/types'
import { useBinHistory } from '@/hooks/useBinHistory'

import { HistoryRow } from '../history/HistoryRow'

const ENTRY_COUNT = 5

export function RecentEntries({ bin, now }: { bin: Bin; now: Date }): ReactNode {
  const navigation = useNavigation()
  const { entries, paging } = useBinHistory(bin.id)

  function openHistory(): void {
    navigation.navigate('BinHistory', { farmId: bin.farmId, binId: bin.id })
  }

  return (
    <>
      <SectionHeader
        title="Recent loads"
        trailing={entries.length > 0 && <TextButton label="History" onPress={openHistory} />}
      />
      {entries.length > 0 ? (
        <ListCard>
          {entries.slice(0, ENTRY_COUNT).map((entry) => (
            <HistoryRow key={entry.id} entry={entry} now={now} />
          ))}
        </ListCard>
      ) : (
        <PagingStatus paging={paging}>
          <Card>
            <AppText variant="paragraph">No loads logged yet</AppText>
          </Card>
        </PagingStatus>
      )}
    </>
  )
}
