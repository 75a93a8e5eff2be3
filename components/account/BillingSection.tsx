import CreditCard from 'lucide-react-native/icons/credit-card'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

import { PurchaseNotice } from '@/components/subscription/PurchaseNotice'
import { IconTile } from '@/components/ui/IconTile'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { Colors } from '@/constants/colors'
import { usePurchase } from '@/hooks/usePurchase'
import { useServices } from '@/hooks/useServices'

import { ExternalLinkRow } from './ExternalLinkRow'

export function BillingSection(): ReactNode {
  const { billing } = useServices()
  const { runOperation, runningOperation, outcome } = usePurchase()

  return (
    <>
      <PurchaseNotice outcome={outcome} />
      <ListCard>
        <ListRow
          title="Restore purchase"
          subtitle="If you've paid and Pro isn't on"
          leading={<IconTile icon={RotateCcw} />}
          trailing={runningOperation && <ActivityIndicator color={Colors.primary} />}
          onPress={() => runOperation('restore')}
        />
        <ExternalLinkRow
          title="Manage subscription"
          subtitle="Change or cancel in the store"
          icon={CreditCard}
          url={billing.managementUrl}
        />
      </ListCard>
    </>
  )
}
