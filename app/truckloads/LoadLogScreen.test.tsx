import { screen } from '@testing-library/react-native'

import { createLoad, createPermissions } from '@/testing/factories'
import { openLoadLog } from '@/testing/farmScreens'
import { createErrorReply, createReply, mockApi } from '@/testing/mockApi'
import { fillField, pressButton } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'

function serveLoads(items, nextCursor = null) {
  mockApi.onGet(/truckloads$/).reply(() => createReply({ items, nextCursor }))
}

async function openLoad(loadOverrides = {}, snapshotOverrides = {}) {
  const recentEntries = [createLoad(loadOverrides)]
  await openLoadLog([{ currentBu: 1200 }], { recentEntries, ...snapshotOverrides })
  await pressButton(/^Wheat into/)
}

test('a farm with no loads shows the empty state', async () => {
  serveLoads([])

  await openLoadLog()

  expect(screen.getByRole('heading', { name: 'No loads logged yet' })).toBeOnTheScreen()
})

test('offline, the log says that it shows cached loads', async () => {
  await openLoadLog([{}], { recentEntries: [createLoad()] })

  expect(screen.getByText("Showing what's on this phone")).toBeOnTheScreen()
})

test('a server error offers Retry', async () => {
  mockApi.onGet().reply(() => createErrorReply(500, 'internalError'))

  await openLoadLog()

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test('a load that is both cached and paged is listed once', async () => {
  const load = createLoad()
  serveLoads([load])

  await openLoadLog([{}], { recentEntries: [load] })

  expect(screen.getAllByRole('button', { name: /^Wheat into/ })).toHaveLength(1)
})

test('the direction filter hides the other direction', async () => {
  await openLoadLog([{}], { recentEntries: [createLoad(), createLoad({ direction: 'out' })] })

  await pressButton('Direction: In and out')
  await pressButton('Loads out')

  expect(screen.getByRole('button', { name: /^Wheat/ })).toHaveTextContent(/out of Bin 1/)
})

test('chosen dates cover whole local days', async () => {
  await openLoadLog()

  await pressButton('Dates: All dates')
  await pressButton('Choose the first day…')
  await fillField('First day', '2026-09-01T10:00')
  await pressButton(/^Dates:/)
  await pressButton('Choose the last day…')
  await fillField('Last day', '2026-09-02T10:00')

  expect(mockApi.history.get.at(-1).params).toMatchObject({
    from: '2026-09-01T06:00:00.000Z',
    to: '2026-09-03T06:00:00.000Z',
  })
})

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
