import type { ReactNode } from 'react'

import { Badge } from '@/components/ui/Badge'

export function PendingBadge(): ReactNode {
  return <Badge label="Pending" tone="warning" />
}
