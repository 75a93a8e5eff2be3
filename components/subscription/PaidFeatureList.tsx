import Calculator from 'lucide-react-native/icons/calculator'
import Truck from 'lucide-react-native/icons/truck'
import Warehouse from 'lucide-react-native/icons/warehouse'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'

export function PaidFeatureList(): ReactNode {
  return (
    <ListCard>
      <ListRow
        title="Truckloads"
        subtitle="Log loads in and out, even with no signal"
        leading={<IconTile icon={Truck} tone="info" />}
      />
      <ListRow
        title="Bin space calculator"
        subtitle="Know what fits before you combine"
        leading={<IconTile icon={Calculator} tone="warning" />}
      />
      <ListRow
        title="Unlimited farms"
        subtitle="Your plan covers your whole crew"
        leading={<IconTile icon={Warehouse} />}
      />
    </ListCard>
  )
}
