import { expect, test } from '@playwright/test'
import { readFile } from 'node:fs/promises'

import { createFarmWithBin, expireSubscription } from './support/api'
import { getButton, openFarm } from './support/app'
import { getRow } from './support/farmScreens'

test('loads are exported after the subscription has ended', async ({ page }) => {
  const farm = await createFarmWithBin({ currentBu: 1200, counterparty: 'Côté quarter' })
  await expireSubscription(farm.owner)
  await openFarm(page, farm)
  await getButton(page, 'Farm settings').tap()
  const download = page.waitForEvent('download')

  await getRow(page, /^Export all loads/).tap()

  const downloadPath = await (await download).path()
  expect(await readFile(downloadPath, 'utf8')).toMatch(/^\uFEFF.*Côté quarter/s)
})
