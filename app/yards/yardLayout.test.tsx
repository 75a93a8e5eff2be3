import { screen } from '@testing-library/react-native'

import {
  createBin,
  createElement,
  createPermissions,
  createSnapshot,
  createYard,
} from '@/testing/factories'
import { createFailedQueue } from '@/testing/queues'
import { fillField, pressButton } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'
import { dragOnMap, performElementAction, renderLayout } from '@/testing/yardLayout'

const createStockedSnapshot = (binOverrides) =>
  createSnapshot({ bins: [createBin({ currentBu: 6200, ...binOverrides })] })

function getQueuedBodies() {
  return getQueuedMutations().map((mutation) => mutation.body)
}

/** Returns the camera. */
async function selectShed() {
  const shed = createElement({ kind: 'shed', width: 10, height: 10 })
  const camera = await renderLayout(createSnapshot({ bins: [], layoutElements: [shed] }))
  await performElementAction('Shed', 'select')
  return camera
}

test('a tap on a palette tile adds the element in the middle of the view', async () => {
  await renderLayout(createSnapshot({ bins: [] }))

  await pressButton('Add hopper bin')

  expect(getQueuedBodies()).toMatchObject([{ kind: 'hopperBin', x: 60, y: 60 }])
})

test('Undo reverses a rotation and then the move before it', async () => {
  const camera = await renderLayout()
  await dragOnMap(camera, { x: 20, y: 20 }, { x: 26, y: 20 })
  await performElementAction(/^Bin 1,/, 'select')
  await pressButton('Rotate')

  await pressButton('Undo')
  await pressButton('Undo')

  expect(getQueuedBodies().slice(2)).toMatchObject([
    { x: 26, rotation: 0 },
    { x: 20, rotation: 0 },
  ])
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled()
})

test("a move leaves out a shed's size and name", async () => {
  const camera = await selectShed()

  await dragOnMap(camera, { x: 20, y: 20 }, { x: 26, y: 20 })

  expect(getQueuedBodies()).toEqual([{ x: 26, y: 20, rotation: 0 }])
})

test('the deletion of an element without a bin spares a later one', async () => {
  await renderLayout(createSnapshot({ bins: [], layoutElements: [createElement()] }))
  await performElementAction('Round bin, Set up', 'select')

  await pressButton('Delete')
  await pressButton('Yes, delete')

  expect(getQueuedMutations()).toMatchObject([{ keepsBin: true }])
})

test('Undo keeps a size that was typed after the resize', async () => {
  await dragOnMap(await selectShed(), { x: 25, y: 25 }, { x: 29, y: 25 })
  await pressButton('Edit')
  await fillField('Width', '18.3')
  await pressButton('Save shed')

  await pressButton('Undo')

  expect(getQueuedBodies().at(-1)).not.toHaveProperty('width')
})

test('Undo reverses a resize', async () => {
  const camera = await selectShed()
  await dragOnMap(camera, { x: 25, y: 25 }, { x: 29, y: 25 })

  await pressButton('Undo')

  expect(getQueuedBodies()).toMatchObject([
    { x: 22, width: 14 },
    { x: 20, width: 10 },
  ])
})

test('a screen reader moves an element one metre', async () => {
  await renderLayout()

  await performElementAction(/^Bin 1,/, 'moveDown')

  expect(getQueuedBodies()).toMatchObject([{ x: 20, y: 21 }])
})

test('after Select, a tap on a bin selects it', async () => {
  await renderLayout()

  await pressButton('Select')
  await performElementAction(/^Bin 1,/, 'activate')

  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen()
})

test("Duplicate copies a bin's setup without its grain, under the next number", async () => {
  await renderLayout(createStockedSnapshot())
  await performElementAction(/^Bin 1,/, 'select')

  await pressButton('Duplicate')

  expect(screen.getByRole('button', { name: 'Bin 2, empty' })).toBeOnTheScreen()
  expect(getQueuedBodies()[1]).toMatchObject({ diameter: 30, ratedCapacityBu: 10_000 })
})

test('Duplicate in a full yard says that there is no room', async () => {
  const shed = createElement({ kind: 'shed', x: 10, y: 10, width: 18, height: 18 })
  const yards = [createYard({ canvasWidth: 20, canvasHeight: 20 })]
  await renderLayout(createSnapshot({ yards, bins: [], layoutElements: [shed] }))
  await performElementAction('Shed', 'activate')

  await pressButton('Duplicate')

  expect(screen.getByText('No room left in this yard')).toBeOnTheScreen()
  expect(getQueuedMutations()).toEqual([])
})

test('an empty bin is deleted after a confirmation', async () => {
  await renderLayout()
  await performElementAction(/^Bin 1,/, 'select')

  await pressButton('Delete')
  await pressButton('Yes, delete')

  expect(getQueuedMutations()).toMatchObject([{ type: 'deleteElement', elementId: 'element-1' }])
})

test('deleting a bin that holds grain says how to empty it', async () => {
  await renderLayout(createStockedSnapshot())
  await performElementAction(/^Bin 1,/, 'select')

  await pressButton('Delete')

  expect(screen.getByText(/choose Mark empty/)).toBeOnTheScreen()
  expect(getQueuedMutations()).toEqual([])
})

test('a bin above its dry limit is marked', async () => {
  await renderLayout(createStockedSnapshot({ moisturePct: 15.2 }))

  expect(screen.getByHintText('Above dry')).toHaveAccessibleName('Bin 1, wheat, 62% full')
})

test.each([
  [{ role: 'viewer' }, /^View only/],
  [{ isReadOnly: true }, 'Read-only: subscription ended'],
])('with the permissions %j there is no edit control', async (overrides, expectedSubtitle) => {
  await renderLayout(createSnapshot({ permissions: createPermissions(overrides) }))

  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen()
  expect(screen.queryAllByRole('button', { name: /^Add |Undo|Select|Yard settings/ })).toEqual([])
})

test('the header counts the changes that failed', async () => {
  const queue = createFailedQueue({ type: 'deleteElement', elementId: 'element-1' }, 'binNotEmpty')

  await renderLayout(createSnapshot(), { queue })

  expect(screen.getByText('1 change not saved')).toBeOnTheScreen()
})
