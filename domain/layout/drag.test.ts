import { createElement } from '@/testing/factories'

import { createDrag } from './drag'

test('createDrag reports alignment with other elements only', () => {
  const draggedElement = createElement({ x: 20, y: 20 })
  const otherElement = createElement({ id: 'element-2', x: 70, y: 50 })

  const drag = createDrag(draggedElement.id, { x: 20, y: 50 }, [draggedElement, otherElement])

  expect(drag).toMatchObject({ isRowAligned: true, isColumnAligned: false })
})
