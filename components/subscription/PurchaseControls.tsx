import { useQuery } from '@tanstack/react-query'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'

import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { TextButton } from '@/components/ui/TextButton'
import { usePurchase } from '@/hooks/usePurchase'
import { useServices } from '@/hooks/useServices'
import { useIsOffline } from '@/hooks/useSyncStatus'
import type { StoreProduct } from '@/services/Billing'
import { refreshAll } from '@/store/sync/runner'

import { PurchaseNotice } from './PurchaseNotice'

function describePrice({ displayPrice, period }: StoreProduct): string {
  return `${displayPrice} a ${period}. Renews until you cancel.`
}

export function PurchaseControls(): ReactNode {
  const { billing } = useServices()
  const isOffline = useIsOffline()
  const { runOperation, runningOperation, outcome } = usePurchase()
  const product = useQuery({ queryKey: ['storeProduct'], queryFn: () => billing.getProduct() })
  const isUnconfirmed = outcome === 'unconfirmed'
  const isPurchasing = runningOperation === 'purchase'
  const idleLabel = isUnconfirmed ? 'Try again' : 'Subscribe'

  // No payment starts while the server cannot verify it. One that has started keeps its status.
  if ((isOffline || product.isLoadingError) && !runningOperation && !isUnconfirmed) {
    return (
      <Notice
        tone="neutral"
        icon={CloudOff}
        title={isOffline ? 'Subscribing needs a connection' : "The store isn't answering"}
        message="Check your signal, then try again."
      >
        <Button label="Retry" variant="secondary" isCompact onPress={refreshAll} />
      </Notice>
    )
  }

  return (
    <>
      <PurchaseNotice outcome={outcome} />
      <AppText variant="control" align="center">
        {product.data ? describePrice(product.data) : 'Getting the price from the store…'}
      </AppText>
      <Button
        label={isPurchasing ? 'Confirming with the store…' : idleLabel}
        isBusy={isPurchasing}
        isDisabled={!product.data || runningOperation === 'restore'}
        onPress={() => runOperation('purchase')}
      />
      <TextButton
        label={runningOperation === 'restore' ? 'Restoring…' : 'Restore purchase'}
        align="center"
        isDisabled={runningOperation !== null}
        onPress={() => runOperation('restore')}
      />
    </>
  )
}
