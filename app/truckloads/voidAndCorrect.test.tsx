import { screen } from '@testing-library/react-native'

import { createLoad, createPermissions } from '@/testing/factories'
import { openLoadLog } from '@/testing/farmScreens'
import { fillField, pressButton } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'

async function openLoad(loadOverrides = {}, snapshotOverrides = {}) {
  const recentEntries = [createLoad(loadOverrides)]
  await openLoadLog([{ currentBu: 1200 }], { recentEntries, ...snapshotOverrides })
  await pressButton(/^Wheat into/)
}

async function openPartlyHauledLoad() {
  const loadOut = createLoad({ direction: 'out', bushels: 700, ledgerIndex: 2, resultingBu: 500 })
  await openLoadLog([{ currentBu: 500 }], { recentEntries: [loadOut, createLoad()] })
  await pressButton(/^Wheat into/)
}

test('a void needs a reason', async () => {
  await openLoad()

  await pressButton('Void')
  await pressButton('Void this load')

  expect(screen.getByText('Give a reason')).toBeOnTheScreen()
})

test('a voided load stays in the log with its reason', async () => {
  await openLoad()

  await pressButton('Void')
  await fillField('Reason', 'Logged twice')
  await pressButton('Void this load')

  expect(screen.getByText(/Voided: Logged twice/)).toBeOnTheScreen()
})

test('a void before a set amount says that the bin is unchanged', async () => {
  await openLoad({ affectsStock: false })

  await pressButton('Void')

  expect(screen.getByText(/Bin 1 stays at 1,200 bu/)).toBeOnTheScreen()
})

test('a void of grain that has since been hauled out says what to do first', async () => {
  await openPartlyHauledLoad()

  await pressButton('Void')

  expect(screen.getByRole('alert')).toHaveTextContent(/Void or correct the later loads first/)
})

test('a correction reopens with the typed figure', async () => {
  await openLoad({ netKg: 27_400, testWeightLbPerBu: 60, bushels: 1006.8 })

  await pressButton('Correct')

  expect(screen.getByLabelText('Net weight')).toHaveDisplayValue('27400')
})

test("a correction keeps the load's unit and test weight", async () => {
  await openLoad({ netKg: 27_400, testWeightLbPerBu: 58, bushels: 1041.5 })

  await pressButton('Correct')
  await fillField('Net weight', '27000')
  await pressButton('Save correction')

  expect(getQueuedMutations()).toMatchObject([{ body: { netKg: 27_000, testWeightLbPerBu: 58 } }])
})

test("a correction's preview states no moisture", async () => {
  await openLoad()
  await pressButton('Correct')

  await fillField('Moisture', '19')

  expect(screen.getByText('Bin 1 will hold 1,200 bu, 12% full')).toBeOnTheScreen()
})

test('a correction that a set amount already counts shows the lower amount', async () => {
  const bin = { currentBu: 6200, lastSetStockAt: '2026-09-02T12:00:00Z' }
  await openLoadLog([bin], { recentEntries: [createLoad({ resultingBu: 6200 })] })
  await pressButton(/^Wheat into/)
  await pressButton('Correct')
  await pressButton(/^When/)
  await fillField('Date and time', '2026-09-01T08:00')

  await pressButton('Yes, only log it')

  expect(screen.getByText(/^Bin 1 will hold 5,000 bu/)).toBeOnTheScreen()
})

test('a correction below what has since been hauled out says what to do first', async () => {
  await openPartlyHauledLoad()
  await pressButton('Correct')

  await fillField('Bushels', '600')

  expect(screen.getByRole('alert')).toHaveTextContent(/A later load took this grain out/)
})

test("a deleted bin's load cannot be voided", async () => {
  await openLoad({ binId: 'deleted-bin' })

  expect(screen.queryByRole('button', { name: 'Void' })).toBeNull()
})

test('a viewer cannot void a load', async () => {
  await openLoad({}, { permissions: createPermissions({ role: 'viewer' }) })

  expect(screen.queryByRole('button', { name: 'Void' })).toBeNull()
})

test("a change of unit keeps a saved load's tare", async () => {
  await openLoad({ grossLb: 41_000, tareLb: 13_600, testWeightLbPerBu: 60, bushels: 456.7 })
  await pressButton('Correct')

  await pressButton('Use kg')

  expect(screen.getByLabelText('Tare')).toHaveDisplayValue('13600')
})
