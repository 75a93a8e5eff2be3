import { screen } from '@testing-library/react-native'

import { createSnapshot, createUser } from '@/testing/factories'
import { mockApi, mockSync } from '@/testing/mockApi'
import { createUnsentQueue } from '@/testing/queues'
import { pressButton, renderFarm } from '@/testing/renderApp'

const CSV_BYTES = Uint8Array.from(Buffer.from('\uFEFFBin,Grain'))

/** Opens Farm home with a connection, and returns the mock of the share sheet. */
async function renderOnlineFarm(options = {}) {
  const snapshot = createSnapshot()
  mockSync(createUser(), snapshot)
  mockApi.onGet(/\/exports\//).reply(200, CSV_BYTES.buffer, { 'content-type': 'text/csv' })
  const { fileSharing } = await renderFarm(snapshot, options)
  return fileSharing.shareCsv
}

async function exportInventory() {
  await pressButton('Farm settings')
  await pressButton(/^Export inventory/)
}

test("an export is shared under the farm's name and the local date", async () => {
  const shareCsv = await renderOnlineFarm()

  await exportInventory()

  expect(shareCsv).toHaveBeenCalledWith('North-Place-inventory-2026-09-14.csv', CSV_BYTES)
})

test("an export from the log has the log's filter and the phone's time zone", async () => {
  await renderOnlineFarm()
  await pressButton('Truckloads')
  await pressButton('Direction: In and out')
  await pressButton('Loads out')

  await pressButton('Export these loads')

  const request = mockApi.history.get.find(({ url }) => url.endsWith('/exports/truckloads'))
  expect(request.params).toEqual({ direction: 'out', timeZone: 'America/Regina' })
})

test('an export that would miss an unsent load is refused', async () => {
  const shareCsv = await renderOnlineFarm({ queue: createUnsentQueue() })

  await exportInventory()

  expect(shareCsv).not.toHaveBeenCalled()
})

test('an export says that it needs a connection', async () => {
  await renderFarm()

  await exportInventory()

  expect(screen.getByRole('alert')).toHaveTextContent(/No connection/)
})
