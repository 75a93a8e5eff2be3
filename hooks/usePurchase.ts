import { useState } from 'react'

import {
  purchaseSubscription,
  restoreSubscription,
  type PurchaseOutcome,
} from '@/store/subscription/purchases'
import { playSaveHaptic } from '@/utils/haptics'
import { showToast } from '@/utils/toast'

import { useAction } from './useAction'
import { useServices } from './useServices'

const OPERATIONS = { purchase: purchaseSubscription, restore: restoreSubscription }

type Operation = keyof typeof OPERATIONS

type PurchaseFlow = {
  runOperation: (operation: Operation) => Promise<void>
  runningOperation: Operation | null
  /** The result of the last operation. Null while one runs. */
  outcome: PurchaseOutcome | null
}

/** Runs one purchase or restore at a time. */
export function usePurchase(): PurchaseFlow {
  const { billing } = useServices()
  const [lastOperation, setLastOperation] = useState<Operation | null>(null)
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null)

  async function runOperation(operation: Operation): Promise<void> {
    setLastOperation(operation)
    setOutcome(null)
    const newOutcome = await OPERATIONS[operation](billing)
    setOutcome(newOutcome)
    if (newOutcome !== 'active') return
    playSaveHaptic()
    showToast('success', 'Binstead Pro is active')
  }

  const action = useAction(runOperation, { onError: () => setOutcome('storeFailed') })

  return {
    runOperation: action.run,
    runningOperation: action.isRunning ? lastOperation : null,
    outcome,
  }
}
