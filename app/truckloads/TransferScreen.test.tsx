import { screen } from '@testing-library/react-native'

import { createBins } from '@/testing/factories'
import { openBinAction } from '@/testing/farmScreens'
import { fillField, pressButton, receiveSnapshot } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'

const WET_CORN_BIN = { currentBu: 1785.7, grainType: 'corn', moisturePct: 20 }

async function enterWholeBinMove(destination = {}, source = WET_CORN_BIN) {
  await openBinAction('Move grain to another bin', [source, destination])
  await pressButton(/^Move it to which bin/)
  await pressButton(/^Bin 2/)
  await pressButton(/^Move all/)
}

test('a move is queued as one mutation', async () => {
  await enterWholeBinMove()

  await pressButton('Save move')

  expect(getQueuedMutations()).toMatchObject([
    { type: 'createTransfer', body: { destinationBinId: 'bin-2', bushels: 1785.7 } },
  ])
})

test('a move names the grain that the user saw', async () => {
  await enterWholeBinMove()

  await pressButton('Save move')

  expect(getQueuedMutations()).toMatchObject([{ body: { grainType: 'corn' } }])
})

test('drying takes the shrink off what arrives', async () => {
  await enterWholeBinMove()

  await fillField('Dried to', '15')

  expect(screen.getByText(/Bin 2 will hold 1,680.7 bu at 15.0%/)).toBeOnTheScreen()
})

test('drying to a higher moisture is explained', async () => {
  await enterWholeBinMove()

  await fillField('Dried to', '25')

  expect(screen.getByText("It can't be dried to that")).toBeOnTheScreen()
})

test('a block names the destination that is too small', async () => {
  await enterWholeBinMove({ capacityBu: 1000 })

  expect(screen.getByText('Bin 2 has room for 1,000 bu.')).toBeOnTheScreen()
})

test('a bin with another grain is not offered', async () => {
  await openBinAction('Move grain to another bin', [WET_CORN_BIN, { currentBu: 100 }])

  expect(screen.getByRole('heading', { name: 'No bin can take it' })).toBeOnTheScreen()
})

test("once the source counts a move, the destination's amount cannot be fixed from it", async () => {
  const countedSource = { ...WET_CORN_BIN, lastSetStockAt: new Date().toISOString() }
  await enterWholeBinMove({ capacityBu: 1000 }, countedSource)
  await pressButton('When: Now')
  await fillField('Date and time', '2026-09-01T08:00')

  await pressButton('Yes, only log it')

  expect(screen.getByRole('button', { name: /^Fix/ })).toHaveTextContent('Fix capacity')
})

test('a move dated now follows an amount that was set while it was typed', async () => {
  await enterWholeBinMove()
  const destination = { lastSetStockAt: new Date().toISOString() }

  await receiveSnapshot({ bins: createBins(WET_CORN_BIN, destination) })

  expect(screen.getByRole('button', { name: 'Save move' })).toBeEnabled()
})
