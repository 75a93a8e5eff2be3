import type { ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { UnavailableScreen } from '@/components/ui/UnavailableScreen'
import { ElementForm } from '@/components/yards/forms/ElementForm'
import { findById } from '@/domain/collections'
import { useFarm } from '@/hooks/useFarm'

export function ElementFormScreen({ route }: ScreenProps<'ElementForm'>): ReactNode {
  const { layoutElements, yards } = useFarm()
  const element = findById(layoutElements, route.params.elementId)
  const yard = findById(yards, element?.yardId)

  if (!element || !yard) {
    return <UnavailableScreen title="This was deleted" message="Someone took it off the map." />
  }
  return <ElementForm element={element} yard={yard} />
}
