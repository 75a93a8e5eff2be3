import { memo, type ReactNode } from 'react'

import { getFillFraction, isAboveDry } from '@/domain/bins'
import { isStorageKind } from '@/domain/layout/elements'
import type { Bin, GrainType, LayoutElement } from '@/domain/types'
import type { SharedDrag } from '@/hooks/yards/useMapDrag'
import { describeElement } from '@/utils/describeElement'
import { getGrainColor } from '@/utils/grainColor'

import { AboveDryMark } from './AboveDryMark'
import { EDITOR_ACTIONS, VIEWER_ACTIONS } from './elementActions'
import { ElementFrame } from './ElementFrame'
import { ElementLabel } from './ElementLabel'
import { StorageLabel } from './StorageLabel'
import { ElementShape } from '../shapes/ElementShape'

export type ElementInteraction = {
  drag?: SharedDrag
  isEditable?: boolean
  /** Must keep its identity, or every element renders again. */
  onAction?: (element: LayoutElement, actionName: string) => void
}

type Props = ElementInteraction & {
  element: LayoutElement
  bin: Bin | undefined
  grainTypes: GrainType[]
  scale: number
}

// React Compiler memoizes a list as a whole, so its items need memo().
export const MapElement = memo(function MapElement({
  element,
  bin,
  grainTypes,
  scale,
  drag,
  isEditable = false,
  onAction,
}: Props): ReactNode {
  const hasAboveDryMark = bin !== undefined && isAboveDry(bin, grainTypes)
  const level = bin && {
    fraction: getFillFraction(bin),
    color: getGrainColor(bin.grainType, grainTypes),
  }

  return (
    <ElementFrame
      element={element}
      scale={scale}
      drag={drag}
      accessible
      role={bin || isEditable ? 'button' : 'img'}
      aria-label={describeElement(element, bin)}
      accessibilityHint={hasAboveDryMark ? 'Above dry' : undefined}
      accessibilityActions={isEditable ? EDITOR_ACTIONS : VIEWER_ACTIONS}
      onAccessibilityAction={(event) => onAction?.(element, event.nativeEvent.actionName)}
    >
      <ElementShape
        kind={element.kind}
        width={element.width * scale}
        height={element.height * scale}
        level={level}
      />
      {isStorageKind(element.kind) ? (
        <StorageLabel element={element} bin={bin} scale={scale} />
      ) : (
        <ElementLabel element={element} scale={scale} />
      )}
      {hasAboveDryMark && <AboveDryMark element={element} scale={scale} />}
    </ElementFrame>
  )
})
