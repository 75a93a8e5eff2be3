import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import type { ReactElement } from 'react'

import { EditorGate } from '@/components/farms/EditorGate'
import { FarmGate } from '@/components/farms/FarmGate'

type LayoutProps = { route: { name: string; params?: object }; children: ReactElement }

/** A sheet opens inside its screen: above the dock, and below the screens pushed after it. */
export function renderSheetLayout({ children }: LayoutProps): ReactElement {
  return <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
}

/** For a farm's screens that every member can open. */
export function renderFarmLayout({ route, children }: LayoutProps): ReactElement {
  if (!route.params || !('farmId' in route.params)) {
    throw new Error(`Route ${route.name} has no farmId parameter`)
  }
  return <FarmGate farmId={String(route.params.farmId)}>{children}</FarmGate>
}

export function renderFarmSheetLayout(props: LayoutProps): ReactElement {
  return renderFarmLayout({ ...props, children: renderSheetLayout(props) })
}

export function renderEditorLayout({ route, children }: LayoutProps): ReactElement {
  return renderFarmLayout({ route, children: <EditorGate>{children}</EditorGate> })
}
