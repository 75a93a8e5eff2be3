import { useNavigation } from '@react-navigation/native'
import { randomUUID } from 'expo-crypto'

import { createSetStockChange } from '@/domain/adjustments'
import { EMPTY_STOCK, type Stock } from '@/domain/stock'
import type { Bin } from '@/domain/types'
import { submitChanges } from '@/store/changes'
import { confirmAction, type Confirmation } from '@/store/useDialogStore'
import { formatBushels } from '@/utils/formatNumber'
import { showErrorToast } from '@/utils/toast'

type BinActions = {
  confirmStock: (stock: Stock, confirmation: Confirmation) => Promise<void>
  markEmpty: () => Promise<void>
  fixCapacity: () => void
}

/** The actions that Bin detail and the remedies of a blocked load share. */
export function useBinActions(bin: Bin): BinActions {
  const navigation = useNavigation()

  async function confirmStock(stock: Stock, confirmation: Confirmation): Promise<void> {
    if (!(await confirmAction(confirmation))) return
    const change = createSetStockChange(randomUUID(), bin, stock)
    await submitChanges(bin.farmId, [change]).catch(showErrorToast)
  }

  return {
    confirmStock,
    markEmpty: () =>
      confirmStock(EMPTY_STOCK, {
        title: `Mark ${bin.name} empty?`,
        message: `Its ${formatBushels(bin.currentBu)} of ${bin.grainType} comes off the book right away. The change shows in the bin's history.`,
        confirmLabel: 'Mark it empty',
        isDestructive: true,
      }),
    fixCapacity: () =>
      navigation.navigate('BinEdit', { farmId: bin.farmId, binId: bin.id, isFixingCapacity: true }),
  }
}
