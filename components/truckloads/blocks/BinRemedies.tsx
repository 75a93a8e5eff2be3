import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Columns } from '@/components/ui/Columns'
import type { Bin } from '@/domain/types'
import { useBinActions } from '@/hooks/useBinActions'

type Props = { bin: Bin; canFixCapacity: boolean; onFixAmount: (() => void) | undefined }

/** Each opens a form above the current one, so what was typed is still there afterwards. */
export function BinRemedies({ bin, canFixCapacity, onFixAmount }: Props): ReactNode {
  const navigation = useNavigation()
  const { fixCapacity } = useBinActions(bin)
  if (!canFixCapacity && !onFixAmount) return null

  function fixAmount(): void {
    onFixAmount?.()
    navigation.navigate('BinAmount', { farmId: bin.farmId, binId: bin.id, isBeforeLoad: true })
  }

  return (
    <Columns>
      {onFixAmount && (
        <Button label="Fix bin amount" variant="secondary" isCompact onPress={fixAmount} />
      )}
      {canFixCapacity && (
        <Button label="Fix capacity" variant="secondary" isCompact onPress={fixCapacity} />
      )}
    </Columns>
  )
}
