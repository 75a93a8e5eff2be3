import type { ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { DeletedYardScreen } from '@/components/yards/DeletedYardScreen'
import { YardForm } from '@/components/yards/forms/YardForm'
import { findById } from '@/domain/collections'
import { useFarm } from '@/hooks/useFarm'

export function YardFormScreen({ route }: ScreenProps<'YardForm'>): ReactNode {
  const { yardId } = route.params
  const yard = findById(useFarm().yards, yardId)

  return yardId && !yard ? <DeletedYardScreen /> : <YardForm yard={yard} />
}
