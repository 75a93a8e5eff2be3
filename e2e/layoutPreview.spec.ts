import { expect, test } from '@playwright/test'

import { createFarm, createFarmWithBin } from './support/api'
import { getButton, getByRole, getField, getText, openFarm } from './support/app'
import { expectSavedElements } from './support/layout'
import { dragFinger, getCenter, offsetPoint } from './support/touch'

async function openFarmWithBin(page) {
  const farm = await createFarmWithBin({ currentBu: 6200 })
  await openFarm(page, farm)
  return { farm, bin: getButton(page, 'Bin 1, wheat, 62% full') }
}

test('a tap on a bin on Farm home opens its detail', async ({ page }) => {
  const { bin } = await openFarmWithBin(page)

  await bin.tap()

  await expect(getByRole(page, 'heading', 'Bin 1')).toBeVisible()
})

test('a tap on the ground on Farm home opens the layout', async ({ page }) => {
  const { bin } = await openFarmWithBin(page)
  const { x, y } = offsetPoint(await getCenter(bin), 130, 0)

  await page.touchscreen.tap(x, y)

  await expect(getButton(page, 'Fit to yard')).toBeVisible()
})

test('a drag on a bin on Farm home scrolls the page and moves nothing', async ({ page }) => {
  const { farm, bin } = await openFarmWithBin(page)
  const yardTab = getByRole(page, 'tab', 'Home yard')
  const [binCenter, tabCenter] = [await getCenter(bin), await getCenter(yardTab)]

  await dragFinger(page, binCenter, offsetPoint(binCenter, 0, -150))

  await expect.poll(async () => (await getCenter(yardTab)).y).toBeLessThan(tabCenter.y - 100)
  await expectSavedElements(farm, [{ x: 10, y: 10 }])
})

test('a new yard opens for drawing, and is the selected tab afterwards', async ({ page }) => {
  await openFarm(page, await createFarm())

  await getButton(page, 'Add yard').tap()
  await getField(page, 'Yard name').fill('East yard')
  await getButton(page, 'Save yard').tap()
  await expect(getText(page, 'Start with a bin')).toBeVisible()
  await getButton(page, 'Back').tap()

  await expect(getByRole(page, 'tab', 'East yard')).toHaveAttribute('aria-selected', 'true')
})
