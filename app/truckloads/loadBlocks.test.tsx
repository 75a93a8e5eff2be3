import { screen } from '@testing-library/react-native'

import { createBins, createLoad } from '@/testing/factories'
import { openBinDetail, openLoadForm, openLoadLog } from '@/testing/farmScreens'
import { fillField, pressButton, pressControl, receiveSnapshot } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'

const COUNT_TIME = '2026-09-02T12:00:00Z'

async function enterOverflowingLoad() {
  await openBinDetail([{ currentBu: 9500 }, {}])
  await pressButton('Load in')
  await fillField('Bushels', '800')
}

async function saveSplit() {
  await pressButton('Put the rest in another bin')
  await pressButton(/^Bin 2/)
  await pressButton('Save load')
}

async function enterLoadBeforeCount() {
  await openLoadForm([{ currentBu: 2000, lastSetStockAt: COUNT_TIME }])
  await fillField('Bushels', '800')
  await pressButton('When: Now')
  await fillField('Date and time', '2026-09-01T08:00')
}

test('an overflow disables Save', async () => {
  await enterOverflowingLoad()

  expect(screen.getByRole('button', { name: 'Save load' })).toBeDisabled()
})

test('the part that does not fit goes to another bin', async () => {
  await enterOverflowingLoad()

  await saveSplit()

  expect(getQueuedMutations()).toMatchObject([
    { binId: 'bin-1', body: { bushels: 500 } },
    { binId: 'bin-2', body: { bushels: 300 } },
  ])
})

test('a fixed amount is queued before the load, which still counts', async () => {
  await enterOverflowingLoad()

  await pressButton('Fix bin amount')
  await fillField('Amount without this load', '9000')
  await pressButton('Save amount')
  await pressButton('Save load')

  expect(getQueuedMutations()).toMatchObject([
    { body: { kind: 'setStock', currentBu: 9000 } },
    { body: { bushels: 800, isIncludedInAdjustment: false } },
  ])
})

test('a fixed capacity lets the typed load through', async () => {
  await enterOverflowingLoad()

  await pressButton('Fix capacity')
  await fillField("Maker's rated capacity", '11000')
  await pressButton('Save bin')

  expect(screen.getByText(/Bin 1 will hold 10,300 bu/)).toBeOnTheScreen()
})

test('marking the bin empty lets another grain in', async () => {
  await openLoadForm([{ currentBu: 12 }])
  await fillField('Bushels', '800')
  await pressButton('Grain: Wheat')
  await pressButton('Corn')

  await pressButton('Mark Bin 1 empty')
  await pressButton('Mark it empty')

  expect(screen.getByText(/Bin 1 will hold 800 bu/)).toBeOnTheScreen()
})

test('a last load above the book amount can empty the bin', async () => {
  await openLoadForm([{ currentBu: 750 }])
  await pressControl('radio', 'Load out')
  await fillField('Bushels', '800')

  await pressButton('This load emptied the bin')
  await pressButton('Set the amount')

  expect(screen.getByText('Bin 1 will be empty')).toBeOnTheScreen()
})

test('a load that a later count includes leaves the amount unchanged', async () => {
  await enterLoadBeforeCount()

  await pressButton('Yes, only log it')

  expect(screen.getByText(/Bin 1 stays at 2,000 bu/)).toBeOnTheScreen()
})

test('a "No" is sent with the time of the count that it answers', async () => {
  await enterLoadBeforeCount()

  await pressButton('No, count it now')
  await pressButton('Save load')

  expect(getQueuedMutations()).toMatchObject([{ body: { answeredSetStockTimes: [COUNT_TIME] } }])
})

test("another member's new count is asked about again", async () => {
  await enterLoadBeforeCount()
  await pressButton('No, count it now')

  await receiveSnapshot({
    bins: createBins({ currentBu: 2800, lastSetStockAt: new Date().toISOString() }),
    recentEntries: [createLoad({ kind: 'setStock', loggedBy: 'user-2' })],
  })

  expect(screen.getByText('Was this already counted?')).toBeOnTheScreen()
})

test('a count of another bin keeps the answer', async () => {
  await enterLoadBeforeCount()
  await pressButton('No, count it now')

  await receiveSnapshot({
    bins: createBins({ currentBu: 2000, lastSetStockAt: COUNT_TIME }, {}),
    recentEntries: [createLoad({ kind: 'setStock', binId: 'bin-2', loggedBy: 'user-2' })],
  })

  expect(screen.getByRole('button', { name: 'Save load' })).toBeEnabled()
})

test('the answer about a later count can be changed', async () => {
  await enterLoadBeforeCount()
  await pressButton('No, count it now')

  await pressButton('Change whether it was counted')

  expect(screen.getByText('Was this already counted?')).toBeOnTheScreen()
})

test('after a split, a repeat offers the whole load at the second bin', async () => {
  await enterOverflowingLoad()
  await saveSplit()

  await pressButton('Close bin')
  await pressButton('Back')

  expect(screen.getByRole('button', { name: /^Repeat/ })).toHaveTextContent(/Bin 2 · 800 bu/)
})

test('a late ticket above the book amount is logged again and empties the bin', async () => {
  const recentEntries = [createLoad({ direction: 'out', bushels: 1000, resultingBu: 0 })]
  await openLoadLog([{}], { recentEntries })
  await pressButton(/^Wheat out of/)
  await pressButton('Correct')
  await fillField('Bushels', '1012')

  await pressButton('Void it and log it again')
  await pressButton('Void it')
  await pressButton('This load emptied the bin')
  await pressButton('Set the amount')

  expect(screen.getByText('Bin 1 will be empty')).toBeOnTheScreen()
})
