import { expect } from '@playwright/test'

import {
  addBin,
  addMember,
  createAccount,
  createFarm,
  createFarmWithBin,
  fetchSnapshot,
  logLoad,
  setStock,
} from './support/api'
import {
  blockApi,
  dropNextResponse,
  getButton,
  getByRole,
  getField,
  getText,
  openApp,
  openFarm,
} from './support/app'
import { getRow, openFirstBin, saveNewLoad } from './support/farmScreens'
import { test } from './support/fixtures'
import { expectSavedElements, openLayout } from './support/layout'

async function fetchAmounts(farm) {
  const { bins } = await fetchSnapshot(farm)
  return Object.fromEntries(bins.map((bin) => [bin.name, bin.currentBu]))
}

test(
  'an offline load is pending, then reaches a second phone',
  { tag: '@acceptance' },
  async ({ page, context, ownerPage }) => {
    const farm = await createFarmWithBin({ currentBu: 1000 })
    await openFarm(ownerPage, farm)
    await openFarm(page, farm, await addMember(farm, 'editor'))

    await context.setOffline(true)
    await saveNewLoad(page, '900')
    await expect(getText(page, 'Pending')).toBeVisible()
    await context.setOffline(false)

    await expect(getText(page, 'Pending')).toBeHidden()
    await expect(getRow(ownerPage, /^Wheat 1 bin/)).toContainText('1,900 bu')
  },
)

test('a queued load still counts after a restart with no connection', async ({ page }) => {
  const farm = await createFarmWithBin({ currentBu: 1000 })
  await openFarm(page, farm)
  await blockApi(page)
  await saveNewLoad(page, '900')
  await expect(getText(page, 'Pending')).toBeVisible()

  await page.reload()

  await expect(getText(page, 'No connection · 1 load waiting to sync')).toBeVisible()
  await expect(getRow(page, /^Wheat 1 bin/)).toContainText('1,900 bu')
})

test('a queued load that overflows on sync is edited and saved', async ({ page, context }) => {
  const farm = await createFarm()
  const bin = await addBin(farm, { currentBu: 9000 })
  await openFarm(page, farm)
  await context.setOffline(true)
  await saveNewLoad(page, '900')
  await logLoad(farm.owner, bin, { bushels: 500 })
  await context.setOffline(false)

  await getRow(page, /^Load not saved: bin would overflow/).tap()
  await getButton(page, 'Edit').tap()
  await getField(page, 'Bushels').fill('500')
  await getButton(page, 'Save load').tap()

  await expect(getText(page, 'Nothing left to send')).toBeVisible()
  expect(await fetchAmounts(farm)).toEqual({ 'Bin 1': 10_000 })
})

test('a load with a fixed amount is not added to a later measurement', async ({
  page,
  context,
}) => {
  const farm = await createFarm()
  const bin = await addBin(farm, { currentBu: 9500 })
  await openFarm(page, farm)
  await context.setOffline(true)
  await getButton(page, 'New load').tap()
  await getField(page, 'Bushels').fill('800')
  await getButton(page, 'Fix bin amount').tap()
  await getField(page, 'Amount without this load').fill('8000')
  await getButton(page, 'Save amount').tap()
  await getButton(page, 'Save load').tap()
  await getText(page, 'Pending').first().waitFor()

  await setStock(farm.owner, bin, { expectedCurrentBu: 9500, currentBu: 8800 })
  await context.setOffline(false)

  await expect(getRow(page, /1 more failed/)).toBeVisible()
  expect(await fetchAmounts(farm)).toEqual({ 'Bin 1': 8800 })
})

test('a queued move that fails changes neither bin', async ({ page, context }) => {
  const farm = await createFarm()
  await addBin(farm, { currentBu: 1000 })
  const destination = await addBin(farm)
  await openFirstBin(page, farm)
  await context.setOffline(true)
  await getButton(page, 'More bin actions').tap()
  await getButton(page, 'Move grain to another bin').tap()
  await getRow(page, /^Move it to which bin/).tap()
  await getRow(page, /^Bin 2/).tap()
  await getRow(page, /^Move all/).tap()
  await getButton(page, 'Save move').tap()
  await getButton(page, 'Close bin').tap()
  await getButton(page, 'Back').tap()

  await logLoad(farm.owner, destination, { bushels: 9500 })
  await context.setOffline(false)

  await expect(getRow(page, /^Move not saved: bin would overflow/)).toBeVisible()
  expect(await fetchAmounts(farm)).toEqual({ 'Bin 1': 1000, 'Bin 2': 9500 })
})

test('a load outlives the discarded setup of its bin', async ({ page, context }) => {
  const farm = await createFarm()
  await openLayout(page, farm)
  await getButton(page, 'Add round bin').tap()
  await expectSavedElements(farm, [{ kind: 'roundBin' }])
  const [element] = (await fetchSnapshot(farm)).layoutElements
  await context.setOffline(true)
  await getButton(page, 'Round bin, Set up').tap()
  await getField(page, 'Diameter').fill('30')
  await getField(page, 'Eave height').fill('20')
  await getButton(page, 'Save bin').tap()
  await getButton(page, 'Fit to yard').waitFor()
  await getButton(page, 'Back').tap()
  await saveNewLoad(page, '900', 'Wheat')
  await addBin(farm, { layoutElementId: element.id })
  await context.setOffline(false)

  await getRow(page, /^Change not saved/).tap()
  await getButton(page, 'Discard').tap()
  await getButton(page, 'Discard it').tap()
  await getButton(page, 'Edit').tap()
  await getRow(page, /^Which bin/).tap()
  await getRow(page, /^Bin 1/).tap()
  await getButton(page, 'Save load').tap()

  await expect.poll(() => fetchAmounts(farm)).toEqual({ 'Bin 1': 900 })
})

test('a farm whose creation was not confirmed takes the retyped name', async ({ page }) => {
  await openApp(page, await createAccount())
  await getButton(page, 'Create a farm').tap()
  await getField(page, 'Farm name').fill('Nroth')
  await dropNextResponse(page, 'POST', '**/farms')
  const failedRequest = page.waitForEvent('requestfailed', (request) => request.method() === 'POST')
  await getButton(page, 'Save farm').tap()
  await failedRequest

  await getField(page, 'Farm name').fill('North Place')
  await getButton(page, 'Save farm').tap()

  await expect(getByRole(page, 'heading', 'North Place')).toBeVisible()
})
