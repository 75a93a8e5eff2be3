import { screen } from '@testing-library/react-native'

import { createGrainType } from '@/testing/factories'
import { openFarmHome } from '@/testing/farmScreens'
import { fillField, pressButton, pressControl } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'

async function openGrainTypes(bins = [{}]) {
  const grainTypes = [createGrainType(), createGrainType({ name: 'rye', isBuiltIn: false })]
  await openFarmHome(bins, { grainTypes })
  await pressButton('Farm settings')
  await pressButton(/^Grain types/)
}

async function deleteRye() {
  await pressButton(/^Rye/)
  await pressButton('Delete grain')
  await pressButton('Delete it')
}

test('a suggestion adds a grain with its weight and dry limit', async () => {
  await openGrainTypes()

  await pressButton('Add a grain')
  await pressControl('radio', 'Flax')
  await pressButton('Save grain')

  expect(screen.getByRole('button', { name: /^Flax/ })).toHaveTextContent(
    /56 lb\/bu · Dry at 10.0%/,
  )
})

test('a name that differs only in case is refused', async () => {
  await openGrainTypes()

  await pressButton('Add a grain')
  await fillField('Grain name', ' WHEAT ')
  await fillField('Test weight', '60')
  await pressButton('Save grain')

  expect(screen.getByRole('alert')).toHaveTextContent(/already has that grain/)
})

test("a built-in grain's test weight can be changed", async () => {
  await openGrainTypes()

  await pressButton(/^Wheat/)
  await fillField('Test weight', '62')
  await pressButton('Save grain')

  expect(screen.getByRole('button', { name: /^Wheat/ })).toHaveTextContent(/62 lb\/bu/)
})

test('a dry limit is sent without the test weight', async () => {
  await openGrainTypes()

  await pressButton(/^Wheat/)
  await fillField('Dry limit', '14')
  await pressButton('Save grain')

  expect(getQueuedMutations()[0].body).toEqual({ dryLimitPct: 14 })
})

test('an unused custom grain can be deleted', async () => {
  await openGrainTypes()

  await deleteRye()

  expect(screen.getByRole('button', { name: /^Wheat/ })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Rye/ })).toBeNull()
})

test('deleting an edited grain asks nothing about the edit', async () => {
  await openGrainTypes()
  await pressButton(/^Rye/)
  await fillField('Test weight', '55')

  await pressButton('Delete grain')
  await pressButton('Delete it')

  expect(screen.getByRole('button', { name: 'Add a grain' })).toBeOnTheScreen()
})

test('a grain that a bin holds cannot be deleted', async () => {
  await openGrainTypes([{ currentBu: 100, grainType: 'rye' }])

  await deleteRye()

  expect(screen.getByRole('alert')).toHaveTextContent(/This grain is in use/)
})
