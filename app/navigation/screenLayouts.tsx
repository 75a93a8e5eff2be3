import type { ReactElement } from 'react'

import { BinGate } from '@/components/bins/BinGate'
import { EditorGate } from '@/components/farms/EditorGate'
import { FarmGate } from '@/components/farms/FarmGate'
import { SheetHost } from '@/components/overlays/SheetHost'
import { FarmLimitGate } from '@/components/subscription/FarmLimitGate'
import { PaidFeatureGate } from '@/components/subscription/PaidFeatureGate'

type LayoutProps = { route: { name: string; params?: object }; children: ReactElement }

/** A sheet opens inside its screen: above the dock, and below the screens pushed after it. */
export function renderSheetLayout({ children }: LayoutProps): ReactElement {
  return <SheetHost>{children}</SheetHost>
}

/** For a farm's screens that every member can open. */
export function renderFarmLayout({ route, children }: LayoutProps): ReactElement {
  if (!route.params || !('farmId' in route.params)) {
    throw new Error(`Route ${route.name} has no farmId parameter`)
  }
  return (
    <FarmGate farmId={String(route.params.farmId)}>
      {'binId' in route.params ? (
        <BinGate binId={String(route.params.binId)}>{children}</BinGate>
      ) : (
        children
      )}
    </FarmGate>
  )
}

export function renderFarmSheetLayout(props: LayoutProps): ReactElement {
  return renderFarmLayout({ ...props, children: renderSheetLayout(props) })
}

export function renderEditorLayout({ route, children }: LayoutProps): ReactElement {
  return renderFarmLayout({ route, children: <EditorGate>{children}</EditorGate> })
}

function renderPaidContent(props: LayoutProps): ReactElement {
  return <PaidFeatureGate>{renderSheetLayout(props)}</PaidFeatureGate>
}

export function renderPaidLayout(props: LayoutProps): ReactElement {
  return renderFarmLayout({ ...props, children: renderPaidContent(props) })
}

/** The editor gate is first, so a viewer is not offered a purchase that would unlock nothing. */
export function renderPaidEditorLayout(props: LayoutProps): ReactElement {
  return renderEditorLayout({ ...props, children: renderPaidContent(props) })
}

export function renderFarmLimitLayout({ children }: LayoutProps): ReactElement {
  return <FarmLimitGate>{children}</FarmLimitGate>
}
