import { screen } from '@testing-library/react-native'

import { createBin, createPermissions, createSnapshot, createYard } from '@/testing/factories'
import { pressButton, pressControl, renderFarm } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'

test("the map describes each bin's grain and fill", async () => {
  await renderFarm(createSnapshot({ bins: [createBin({ currentBu: 6200 })] }))

  expect(screen.getByRole('button', { name: 'Bin 1, wheat, 62% full' })).toBeOnTheScreen()
})

test("an empty yard's tab leads to drawing that yard", async () => {
  const yards = [createYard(), createYard({ id: 'yard-2', name: 'East yard' })]
  await renderFarm(createSnapshot({ yards }))

  await pressControl('tab', 'East yard')
  await pressButton('Draw this yard')

  expect(screen.getByRole('heading', { name: 'East yard' })).toBeOnTheScreen()
})

test("a farm's first yard needs no typing and opens for drawing", async () => {
  await renderFarm(createSnapshot({ yards: [], bins: [] }))

  await pressButton('Add yard')
  await pressButton('Save yard')

  expect(screen.getByText('Start with a bin')).toBeOnTheScreen()
  expect(getQueuedMutations()).toMatchObject([{ body: { name: 'Home yard', canvasWidth: 120 } }])
})

test.each([
  ['No yards yet', []],
  ['Nothing in this yard yet', [createYard()]],
])('a viewer sees "%s" with no edit control', async (expectedTitle, yards) => {
  const permissions = createPermissions({ role: 'viewer' })

  await renderFarm(createSnapshot({ yards, bins: [], permissions }))

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
  expect(screen.queryAllByRole('button', { name: /Add yard|Draw this yard/ })).toEqual([])
})
