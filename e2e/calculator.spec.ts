import { expect, test } from '@playwright/test'

import { addBin, createAccount, createFarm } from './support/api'
import { getButton, getField, getText, openFarm } from './support/app'
import { getRow } from './support/farmScreens'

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
