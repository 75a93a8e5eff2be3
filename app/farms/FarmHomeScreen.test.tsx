import { screen } from '@testing-library/react-native'

import { getUserKey, writeJson } from '@/store/storage'
import { createPermissions, FARM_ID, USER_ID } from '@/testing/factories'
import { openFarmHome } from '@/testing/farmScreens'
import { renderApp } from '@/testing/renderApp'

function storePreferences(preferences) {
  return writeJson(getUserKey(USER_ID, 'preferences'), preferences)
}

test("a grain's moisture is weighted by bushels", async () => {
  await openFarmHome([
    { currentBu: 3000, moisturePct: 12 },
    { currentBu: 1000, moisturePct: 14 },
  ])

  expect(screen.getByRole('button', { name: /^Wheat/ })).toHaveTextContent(/12.5% moisture/)
})

test('with kilograms chosen, a grain shows its tonnes', async () => {
  await storePreferences({ weightUnit: 'kg' })

  await openFarmHome([{ currentBu: 1006.8 }])

  expect(screen.getByRole('button', { name: /^Wheat/ })).toHaveTextContent(/27.4 tonnes/)
})

test('a bin above its dry limit needs attention', async () => {
  await openFarmHome([{ currentBu: 1000, moisturePct: 15.2 }])

  expect(screen.getByText('Wheat at 15.2%; dry is 14.5%')).toBeOnTheScreen()
})

test('a viewer is not offered a new load', async () => {
  await openFarmHome([{}], { permissions: createPermissions({ role: 'viewer' }) })

  expect(screen.queryByRole('button', { name: 'New load' })).toBeNull()
})

test('the app reopens on the farm that was last open', async () => {
  await storePreferences({ lastFarmId: FARM_ID })

  await renderApp()

  expect(screen.getByRole('heading', { name: 'North Place' })).toBeOnTheScreen()
})
