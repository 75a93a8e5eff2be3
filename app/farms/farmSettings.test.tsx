import { screen } from '@testing-library/react-native'

import { createPermissions, createSnapshot, createUser, FARM_ID } from '@/testing/factories'
import { openFarmHome } from '@/testing/farmScreens'
import { createReply, mockApi, mockSync } from '@/testing/mockApi'
import { fillField, pressButton, renderApp } from '@/testing/renderApp'

async function openSettings(snapshotOverrides = {}) {
  await openFarmHome([{}], snapshotOverrides)
  await pressButton('Farm settings')
}

/** After the deletion, GET /farms returns no farm. */
function mockFarmDeletion() {
  mockSync(createUser(), createSnapshot())
  mockApi.onDelete(`/farms/${FARM_ID}`).reply(() => {
    mockApi.onGet('/farms').reply(() => createReply([]))
    return [204]
  })
}

test('a new farm says that it needs a connection', async () => {
  await renderApp({ snapshots: [] })

  await pressButton('New farm')
  await fillField('Farm name', 'North Place')
  await pressButton('Save farm')

  expect(screen.getByRole('alert')).toHaveTextContent(/No connection/)
})

test('a farm is renamed with no connection', async () => {
  await openSettings()

  await pressButton(/^Rename farm/)
  await fillField('Farm name', 'River Quarter')
  await pressButton('Save farm')

  expect(screen.getByRole('heading', { name: 'River Quarter' })).toBeOnTheScreen()
})

test('a name of 61 characters gets a message', async () => {
  await openSettings()

  await pressButton(/^Rename farm/)
  await fillField('Farm name', 'a'.repeat(61))
  await pressButton('Save farm')

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 60 characters')
})

test("deleting needs the farm's whole name", async () => {
  await openSettings()

  await pressButton('Delete farm')
  await fillField('Farm name', 'North')

  expect(screen.getByRole('button', { name: 'Delete this farm' })).toBeDisabled()
})

test('the typed name may differ in case and apostrophe', async () => {
  await openSettings({ farm: { name: 'Sam’s Place' } })

  await pressButton('Delete farm')
  await fillField('Farm name', "sam's place ")

  expect(screen.getByRole('button', { name: 'Delete this farm' })).toBeEnabled()
})

test('a deleted farm leaves the Farm list', async () => {
  mockFarmDeletion()
  await openSettings()
  await pressButton('Delete farm')
  await fillField('Farm name', 'North Place')

  await pressButton('Delete this farm')

  expect(screen.getByText('Create your first farm')).toBeOnTheScreen()
})

test('an editor cannot delete the farm', async () => {
  await openSettings({ permissions: createPermissions({ role: 'editor' }) })

  expect(screen.queryByRole('button', { name: 'Delete farm' })).toBeNull()
})
