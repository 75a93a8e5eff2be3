import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { ListCard } from '@/components/ui/ListCard'
import { SplitRow } from '@/components/ui/SplitRow'
import { Spacing } from '@/constants/layout'
import { getScaleTicket } from '@/domain/loadAmount'
import type { Truckload } from '@/domain/types'
import { formatWeight } from '@/utils/describeLoad'
import { formatDate, formatTime } from '@/utils/formatDate'
import { formatBushels, formatMoisture, formatTestWeight } from '@/utils/formatNumber'
import { formatAuthor } from '@/utils/formatText'

type Fact = [label: string, value: string | null]

function getWeightFacts(load: Truckload): Fact[] {
  const ticket = getScaleTicket(load)
  if (!ticket || load.testWeightLbPerBu === null) return []
  return [
    ['Gross', ticket.gross === null ? null : formatWeight(ticket.gross, ticket)],
    ['Tare', ticket.tare === null ? null : formatWeight(ticket.tare, ticket)],
    ['Net', formatWeight(ticket.net, ticket)],
    ['Test weight', formatTestWeight(load.testWeightLbPerBu)],
  ]
}

function getTransferFacts({ transferCounterpart: counterpart, direction }: Truckload): Fact[] {
  if (!counterpart) return []
  const label = `${direction === 'in' ? 'Taken from' : 'Arrived in'} ${counterpart.binName}`
  return [[label, formatBushels(counterpart.bushels)]]
}

export function LoadFacts({ load }: { load: Truckload }): ReactNode {
  const facts: Fact[] = [
    ['When', `${formatDate(load.occurredAt)}, ${formatTime(load.occurredAt)}`],
    ['Logged by', formatAuthor(load.loggedByName)],
    ['Moisture', load.moisturePct === null ? 'Not tested' : formatMoisture(load.moisturePct)],
    ...getWeightFacts(load),
    ...getTransferFacts(load),
    ['Ticket number', load.ticketNo],
    [load.direction === 'in' ? 'From' : 'To', load.counterparty],
    ['Note', load.note],
  ]

  return (
    <ListCard>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <SplitRow>
              <AppText variant="paragraph">{label}</AppText>
              <AppText variant="row">{value}</AppText>
            </SplitRow>
          </View>
        ))}
    </ListCard>
  )
}

const styles = StyleSheet.create({
  fact: { paddingVertical: Spacing.md },
})
