import type { AccessibilityActionInfo } from 'react-native'

import type { Point } from '@/domain/layout/geometry'

/** Screen-reader actions that move an element, with their offsets in metres. */
export const MOVE_ACTIONS: (AccessibilityActionInfo & { offset: Point })[] = [
  { name: 'moveLeft', label: 'Move left', offset: { x: -1, y: 0 } },
  { name: 'moveRight', label: 'Move right', offset: { x: 1, y: 0 } },
  { name: 'moveUp', label: 'Move up', offset: { x: 0, y: -1 } },
  { name: 'moveDown', label: 'Move down', offset: { x: 0, y: 1 } },
]

export const VIEWER_ACTIONS: AccessibilityActionInfo[] = [{ name: 'activate' }]

export const EDITOR_ACTIONS: AccessibilityActionInfo[] = [
  ...VIEWER_ACTIONS,
  { name: 'select', label: 'Select' },
  ...MOVE_ACTIONS.map(({ name, label }) => ({ name, label })),
]
