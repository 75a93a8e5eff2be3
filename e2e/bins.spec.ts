import { expect, test } from '@playwright/test'

import { createFarm } from './support/api'
import { getButton, getByRole, getField, getText } from './support/app'
import { dragFromPalette, openLayout } from './support/layout'

test("a hopper bin's dimensions give its capacity", { tag: '@acceptance' }, async ({ page }) => {
  await openLayout(page, await createFarm())
  await getButton(page, 'Add hopper bin').tap()
  await getButton(page, 'Hopper bin, Set up').tap()

  await getByRole(page, 'radio', '30 ft wide').tap()
  await getField(page, 'Eave height').fill('20')
  await getField(page, 'Cone height').fill('6')

  await expect(getText(page, '12,497 bu')).toBeVisible()
})

test('the tap that opens a setup form does not also press what is under it', async ({ page }) => {
  await openLayout(page, await createFarm())
  await dragFromPalette(page, 'round bin', { x: 200, y: 262 })

  await getButton(page, 'Round bin, Set up').tap()
  await getButton(page, 'Save bin').waitFor()

  await expect(getField(page, 'Bin name')).not.toBeFocused()
})
