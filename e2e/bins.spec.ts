import { expect, test } from '@playwright/test'
import { readFile } from 'node:fs/promises'

import { addBin, createAccount, createFarm, expireSubscription } from './support/api'
import { getButton, getByRole, getField, getText, openFarm } from './support/app'
import { getRow } from './support/farmScreens'
import { dragFromPalette, openLayout } from './support/layout'

test("a hopper bin's dimensions give its capacity", { tag: '@acceptance' }, async ({ page }) => {
  await openFarm(page, await createFarm())
  await getButton(page, 'Layout').tap()
  await getButton(page, 'Add hopper bin').tap()
  await getButton(page, 'Hopper bin, Set up').tap()

  await getByRole(page, 'radio', '30 ft wide').tap()
  await getField(page, 'Eave height').fill('20')
  await getField(page, 'Cone height').fill('6')

  await expect(getText(page, '12,497 bu')).toBeVisible()
})

test(
  'the calculator totals the free space and fits an intake',
  { tag: '@acceptance' },
  async ({ page }) => {
    const farm = await createFarm()
    await addBin(farm, { capacityBu: 5000, currentBu: 1000 })
    await addBin(farm, { capacityBu: 5000, currentBu: 4000 })
    await openFarm(page, farm)

    await getButton(page, 'Calculator').tap()
    await getField(page, 'What if I bring in').fill('4500')

    await expect(getRow(page, /^Bin 1/)).toContainText('4,000 bu free')
    await expect(getRow(page, /^Bin 2/)).toContainText('1,000 bu free')
    await expect(getText(page, '5,000 bu free')).toBeVisible()
    await expect(getText(page, 'Fits')).toBeVisible()
  },
)

test('without a subscription the calculator shows the paywall', async ({ page }) => {
  await openFarm(page, await createFarm({ owner: await createAccount() }))

  await getButton(page, 'Calculator').tap()

  await expect(getButton(page, 'Subscribe')).toBeVisible()
})

test('loads are exported after the subscription has ended', async ({ page }) => {
  const farm = await createFarm()
  await addBin(farm, { currentBu: 1200, counterparty: 'Côté quarter' })
  await expireSubscription(farm.owner)
  await openFarm(page, farm)
  await getButton(page, 'Farm settings').tap()
  const download = page.waitForEvent('download')

  await getRow(page, /^Export all loads/).tap()

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^\uFEFF.*Côté quarter/s)
})

test('the tap that opens a setup form does not also press what is under it', async ({ page }) => {
  await openLayout(page, await createFarm())
  await dragFromPalette(page, 'round bin', { x: 200, y: 262 })

  await getButton(page, 'Round bin, Set up').tap()
  await getButton(page, 'Save bin').waitFor()

  await expect(getField(page, 'Bin name')).not.toBeFocused()
})
