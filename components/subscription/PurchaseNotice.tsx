import Clock from 'lucide-react-native/icons/clock'
import SearchX from 'lucide-react-native/icons/search-x'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ComponentProps, ReactNode } from 'react'

import { Notice } from '@/components/ui/Notice'
import type { RejectionReason } from '@/domain/rejection'
import type { PurchaseOutcome } from '@/store/subscription/purchases'
import { describeRejection } from '@/utils/describeError'

type NoticeProps = ComponentProps<typeof Notice>

function createRejectionNotice(reason: RejectionReason): NoticeProps {
  return { tone: 'danger', icon: TriangleAlert, ...describeRejection({ reason, message: reason }) }
}

const NOTICES: Record<PurchaseOutcome, NoticeProps | null> = {
  active: null,
  cancelled: null,
  pending: {
    tone: 'info',
    icon: Clock,
    title: 'Waiting for your payment',
    message: 'Binstead Pro starts as soon as the store approves it.',
  },
  inactive: {
    tone: 'neutral',
    icon: SearchX,
    title: 'No active subscription found',
    message: 'Check that this phone uses the store account that you subscribed with.',
  },
  storeFailed: {
    tone: 'danger',
    icon: TriangleAlert,
    title: "The store couldn't finish that",
    message: 'Check your connection and your store account, then try again.',
  },
  unconfirmed: { ...createRejectionNotice('storeUnavailable'), tone: 'warning' },
  accountMismatch: createRejectionNotice('accountMismatch'),
  invalidReceipt: createRejectionNotice('invalidReceipt'),
}

export function PurchaseNotice({ outcome }: { outcome: PurchaseOutcome | null }): ReactNode {
  const notice = outcome && NOTICES[outcome]
  return notice && <Notice {...notice} />
}
