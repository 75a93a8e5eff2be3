import type { ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { DeletedYardScreen } from '@/components/yards/DeletedYardScreen'
import { YardEditor } from '@/components/yards/editor/YardEditor'
import { findById } from '@/domain/collections'
import { useFarm } from '@/hooks/useFarm'

export function YardLayoutScreen({ route }: ScreenProps<'YardLayout'>): ReactNode {
  const yard = findById(useFarm().yards, route.params.yardId)

  return yard ? <YardEditor key={yard.id} yard={yard} /> : <DeletedYardScreen />
}
