import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Ban from 'lucide-react-native/icons/ban'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import type { Truckload } from '@/domain/types'

import { DIRECTION_ICONS } from './directionIcons'

export function LoadIcon({
  load: { status, transferId, direction },
}: {
  load: Truckload
}): ReactNode {
  if (status === 'voided') return <IconTile icon={Ban} tone="neutral" />
  if (transferId) return <IconTile icon={ArrowLeftRight} tone="neutral" />
  return (
    <IconTile icon={DIRECTION_ICONS[direction]} tone={direction === 'in' ? 'success' : 'info'} />
  )
}
