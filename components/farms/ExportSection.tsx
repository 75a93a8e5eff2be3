import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

import { IconTile } from '@/components/ui/IconTile'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Colors } from '@/constants/colors'
import { useCsvExport } from '@/hooks/useCsvExport'

export function ExportSection(): ReactNode {
  const csvExport = useCsvExport()

  return (
    <>
      <SectionHeader
        title="Records"
        trailing={csvExport.isRunning && <ActivityIndicator color={Colors.primary} />}
      />
      <ListCard>
        <ListRow
          title="Export inventory"
          subtitle="What each bin holds today, as a spreadsheet"
          leading={<IconTile icon={Share} tone="info" />}
          onPress={() => csvExport.run('inventory')}
        />
        <ListRow
          title="Export all loads"
          subtitle="Every load in and out, as a spreadsheet"
          leading={<IconTile icon={Share} tone="info" />}
          onPress={() => csvExport.run('truckloads')}
        />
      </ListCard>
    </>
  )
}
