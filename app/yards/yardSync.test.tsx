import { act, screen } from '@testing-library/react-native'

import * as ElementFrameModule from '@/components/yards/map/ElementFrame'
import { saveSnapshot, useFarmStore } from '@/store/useFarmStore'
import {
  createBin,
  createElement,
  createSnapshot,
  createUser,
  createYard,
  FARM_ID,
} from '@/testing/factories'
import { createReply, mockApi, mockSync } from '@/testing/mockApi'
import { dragOnMap, renderLayout } from '@/testing/yardLayout'

/** 300 elements in rows of 20: bins, sheds and roads in turn. */
function createLargeSnapshot() {
  const layoutElements = Array.from({ length: 300 }, (_, index) =>
    createElement({
      id: `element-${index}`,
      kind: ['roundBin', 'shed', 'road'][index % 3],
      binId: index % 3 === 0 ? `bin-${index}` : null,
      x: 20 + 12 * (index % 20),
      y: 20 + 12 * Math.floor(index / 20),
    }),
  )
  const bins = layoutElements.flatMap(({ binId }) => (binId ? createBin({ id: binId }) : []))
  const yards = [createYard({ canvasWidth: 300, canvasHeight: 300 })]
  return createSnapshot({ yards, bins, layoutElements })
}

test('moving one of 300 elements renders no other, through the pull that follows', async () => {
  const frameSpy = jest.spyOn(ElementFrameModule, 'ElementFrame')
  const camera = await renderLayout(createLargeSnapshot())
  const pulledSnapshot = { ...createLargeSnapshot(), revision: 2 }
  pulledSnapshot.layoutElements[0].y = 8
  mockSync(createUser(), pulledSnapshot)
  mockApi.onPatch().reply(() => createReply({}, { 'farm-revision': '2' }))
  mockApi.onGet(`/farms/${FARM_ID}/snapshot`).reply(() => createReply(pulledSnapshot))
  frameSpy.mockClear()

  await dragOnMap(camera, { x: 20, y: 20 }, { x: 20, y: 8 })

  const renderedIds = new Set(frameSpy.mock.calls.map(([props]) => props.element.id))
  expect(useFarmStore.getState().snapshots[FARM_ID].revision).toBe(2)
  expect([...renderedIds]).toEqual(['element-0'])
})

test('the layout says so when another member deletes the yard', async () => {
  await renderLayout()

  await act(() => saveSnapshot(createSnapshot({ revision: 2, yards: [], bins: [] })))

  expect(screen.getByText('This yard was deleted')).toBeOnTheScreen()
})
