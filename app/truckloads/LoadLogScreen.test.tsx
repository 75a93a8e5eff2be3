import { screen } from '@testing-library/react-native'

import { createLoad, createYard } from '@/testing/factories'
import { openLoadLog } from '@/testing/farmScreens'
import { createErrorReply, createReply, mockApi } from '@/testing/mockApi'
import { fillField, pressButton } from '@/testing/renderApp'

function mockLogPage(items) {
  mockApi.onGet(/truckloads$/).reply(() => createReply({ items, nextCursor: null }))
}

test('a farm with no loads shows the empty state', async () => {
  mockLogPage([])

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
  mockLogPage([load])

  await openLoadLog([{}], { recentEntries: [load] })

  expect(screen.getAllByRole('button', { name: /^Wheat into/ })).toHaveLength(1)
})

test('the bin filter names the yards of bins with one name', async () => {
  const yards = [createYard(), createYard({ id: 'yard-2', name: 'East yard' })]
  await openLoadLog([{}, { name: 'Bin 1', yardId: 'yard-2' }], { yards })

  await pressButton('Bin: All bins')

  expect(screen.getByRole('button', { name: /East yard/ })).toHaveTextContent(/^Bin 1/)
})

test('the direction filter hides the other direction', async () => {
  await openLoadLog([{}], { recentEntries: [createLoad(), createLoad({ direction: 'out' })] })

  await pressButton('Direction: In and out')
  await pressButton('Loads out')

  expect(screen.getByRole('button', { name: /^Wheat/ })).toHaveTextContent(/out of Bin 1/)
})

test('the Today filter keeps the local day', async () => {
  const recentEntries = [
    createLoad({ occurredAt: '2026-09-14T06:00:00Z', ticketNo: 'today' }),
    createLoad({ occurredAt: '2026-09-14T05:59:00Z', ticketNo: 'yesterday' }),
  ]
  await openLoadLog([{}], { recentEntries })

  await pressButton('Dates: All dates')
  await pressButton('Today')

  expect(screen.getByRole('button', { name: /^Wheat/ })).toHaveTextContent(/#today/)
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
