import { expect, test } from '@playwright/test'

import { addBin, addMember, createAccount, createFarm, expireSubscription } from './support/api'
import { getButton, getByRole, getField, getText, openApp, openFarm } from './support/app'

const PRICE_TEXT = '$99.99 a year. Renews until you cancel.'
const READ_ONLY_TEXT = 'This farm is read-only'

async function createSecondFarm() {
  const { owner } = await createFarm()
  const farm = await createFarm({ owner, name: 'River Quarter' })
  await addBin(farm)
  return farm
}

/** The button that opens the paywall has the same name, so this waits for the price first. */
async function buySubscription(page) {
  await expect(getText(page, PRICE_TEXT)).toBeVisible()
  await getButton(page, 'Subscribe').tap()
}

test(
  'the first farm is free, and a second one opens the paywall',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openApp(page, await createAccount())

    await getButton(page, 'New farm').tap()
    await getField(page, 'Farm name').fill('North Place')
    await getButton(page, 'Save farm').tap()
    await expect(getButton(page, 'Farm settings')).toBeVisible()
    await getButton(page, 'Back').tap()
    await expect(getButton(page, /Owner/)).toHaveText([/^North Place/])
    await getButton(page, 'New farm').tap()

    await expect(getText(page, PRICE_TEXT)).toBeVisible()
    await expect(getField(page, 'Farm name')).toBeHidden()
  },
)

test('a purchase continues to the second farm', async ({ page }) => {
  const { owner } = await createFarm({ owner: await createAccount() })
  await openApp(page, owner)
  await expect(getText(page, 'North Place')).toBeVisible()
  await getButton(page, 'New farm').tap()

  await getButton(page, 'Subscribe').tap()
  await getField(page, 'Farm name').fill('River Quarter')
  await getButton(page, 'Save farm').tap()

  await expect(getByRole(page, 'heading', 'River Quarter')).toBeVisible()
})

test('a purchase continues to the truckload log', async ({ page }) => {
  await openFarm(page, await createFarm({ owner: await createAccount() }))
  await getButton(page, 'Truckloads').tap()

  await getButton(page, 'Subscribe').tap()

  await expect(getText(page, 'No loads logged yet')).toBeVisible()
})

test('a purchase whose verification failed is verified on the next launch', async ({ page }) => {
  await openApp(page, await createAccount())
  await page.route('**/subscription/verify', (route) => route.abort(), { times: 1 })
  await getByRole(page, 'tab', 'Account').tap()
  await getButton(page, 'Subscribe').tap()
  await buySubscription(page)
  await expect(getText(page, "We couldn't confirm your purchase")).toBeVisible()

  await page.reload()
  await getByRole(page, 'tab', 'Account').tap()

  await expect(getText(page, /^Active until/)).toBeVisible()
})

test('a lapse makes the open second farm read-only', async ({ page }) => {
  const farm = await createSecondFarm()
  await openFarm(page, farm)

  await expireSubscription(farm.owner)

  await expect(getText(page, READ_ONLY_TEXT)).toBeVisible()
  await expect(getButton(page, 'New load')).toBeHidden()
})

test('a renewal makes the second farm editable again', async ({ page }) => {
  const farm = await createSecondFarm()
  await expireSubscription(farm.owner)
  await openFarm(page, farm)
  await getButton(page, 'Subscribe').tap()

  await buySubscription(page)

  await expect(getButton(page, 'New load')).toBeVisible()
  await expect(getText(page, READ_ONLY_TEXT)).toBeHidden()
})

test("the owner's lapse reaches an editor's open app", async ({ page }) => {
  const farm = await createSecondFarm()
  await openFarm(page, farm, await addMember(farm, 'editor'))

  await expireSubscription(farm.owner)

  await expect(getText(page, READ_ONLY_TEXT)).toBeVisible()
})

test('a lapse replaces the open calculator with the paywall', async ({ page }) => {
  const farm = await createFarm()
  await openFarm(page, farm)
  await getButton(page, 'Calculator').tap()
  await expect(getByRole(page, 'heading', 'Bin space')).toBeVisible()

  await expireSubscription(farm.owner)

  await expect(getText(page, PRICE_TEXT)).toBeVisible()
})
