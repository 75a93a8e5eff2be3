import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Card } from '@/components/ui/Card'
import { Spacing } from '@/constants/layout'
import type { Bin } from '@/domain/types'
import { formatDayAndTime } from '@/utils/formatDate'
import { formatAuthor } from '@/utils/formatText'

export function BinNotes({ bin, now }: { bin: Bin; now: Date }): ReactNode {
  const lastUpdate = (
    <AppText variant="caption" align={bin.notes ? 'left' : 'center'}>
      Updated by {formatAuthor(bin.updatedByName)} · {formatDayAndTime(bin.updatedAt, now)}
    </AppText>
  )
  if (!bin.notes) return lastUpdate

  return (
    <Card style={styles.card}>
      <AppText>{bin.notes}</AppText>
      {lastUpdate}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: Spacing.md },
})
