import { expect, test } from '@playwright/test'

import { createEmail } from './support/api'
import { getButton, getByRole, getField, launchApp, signInWithCode } from './support/app'
import { chooseGrain, getRow, waitForBinSheet } from './support/farmScreens'

test("a new owner's first load shows everywhere after a restart", async ({ page }) => {
  await test.step('sign up', async () => {
    await launchApp(page)
    await signInWithCode(page, createEmail())
    await getField(page, 'Your name').fill('Sam')
    await getButton(page, 'Continue').tap()
  })
  await test.step('create a farm with a yard', async () => {
    await getButton(page, 'Create a farm').tap()
    await getField(page, 'Farm name').fill('North Place')
    await getButton(page, 'Save farm').tap()
    await getRow(page, /^Add (a )?yard/).tap()
    await getField(page, 'Yard name').fill('Home yard')
    await getRow(page, /^Save/).tap()
    await expect(getByRole(page, 'heading', 'Home yard')).toBeVisible()
    await getButton(page, 'Back').tap()
  })
  await test.step('add a hopper bin', async () => {
    await getButton(page, 'All bins').tap()
    await getButton(page, 'Add bin').tap()
    await getByRole(page, 'radio', 'Hopper').tap()
    await getField(page, 'Diameter').fill('30')
    await getField(page, 'Eave height').fill('20')
    await getField(page, 'Cone height').fill('6')
    await getButton(page, 'Save bin').tap()
  })
  await test.step('subscribe and log a load', async () => {
    await getRow(page, /^Bin 1/).tap()
    await waitForBinSheet(page)
    await getButton(page, 'Load in').tap()
    await getButton(page, 'Subscribe').tap()
    await getField(page, 'Bushels').fill('1,200')
    await chooseGrain(page, 'Wheat')
    await getField(page, 'Moisture').fill('14')
    await getButton(page, 'Save load').tap()
    await expect(getButton(page, 'Save load')).toBeHidden()
  })

  await page.reload()

  await getRow(page, /^Wheat 1 bin 1,200\sbu 14.0% moisture/).tap()
  await getRow(page, /^Bin 1/).tap()
  await waitForBinSheet(page)
  await expect(page.getByRole('dialog')).toContainText(/1,200\sbuof 12,497\sbu/)
  await getButton(page, 'Close bin').tap()
  await getButton(page, 'Back').tap()
  await getByRole(page, 'tab', 'Farms').tap()
  await expect(getRow(page, /^North Place/)).toContainText('1,200 bu')
})
