import { expect, test } from '@playwright/test'

import { addBin, createFarm, createFarmWithBin, fetchFirstBin, logLoad } from './support/api'
import { getButton, getField, getText, openFarm } from './support/app'
import { chooseGrain, getRow, openFirstBin, saveNewLoad } from './support/farmScreens'

const SCALE_LOAD = { grossLb: 88_400, tareLb: 28_400, testWeightLbPerBu: 60 }

/** Returns a handle to an array that collects the page's text after each change. */
function recordPageTexts(page) {
  return page.evaluateHandle(() => {
    const texts = []
    const observer = new MutationObserver(() => texts.push(document.body.textContent))
    observer.observe(document.body, { childList: true, subtree: true })
    return texts
  })
}

test(
  'a load into an empty bin sets its grain, moisture and fill',
  { tag: '@acceptance' },
  async ({ page }) => {
    const farm = await createFarmWithBin()
    await openFirstBin(page, farm)

    await getButton(page, 'Load in').tap()
    await getField(page, 'Bushels').fill('1200')
    await chooseGrain(page, 'Wheat')
    await getField(page, 'Moisture').fill('14')
    await getButton(page, 'Save load').tap()

    await expect(page.getByRole('dialog')).toContainText(/Wheat1,200\sbu.*12% full14.0%Moisture/)
    await expect.poll(() => fetchFirstBin(farm)).toMatchObject({ currentBu: 1200 })
  },
)

test('an overflow is blocked with its amount', { tag: '@acceptance' }, async ({ page }) => {
  const farm = await createFarmWithBin({ currentBu: 9500 })
  await openFirstBin(page, farm)

  await getButton(page, 'Load in').tap()
  await getField(page, 'Bushels').fill('800')

  await expect(getText(page, '300 bu over capacity')).toBeInViewport()
  await expect(getButton(page, 'Save load')).toBeDisabled()
})

test(
  'another grain is blocked with a mismatch message',
  { tag: '@acceptance' },
  async ({ page }) => {
    const farm = await createFarmWithBin({ currentBu: 1200 })
    await openFirstBin(page, farm)

    await getButton(page, 'Load in').tap()
    await getField(page, 'Bushels').fill('800')
    await chooseGrain(page, 'Corn')

    await expect(getText(page, "Grain doesn't match")).toBeInViewport()
    await expect(getButton(page, 'Save load')).toBeDisabled()
  },
)

test(
  'an out-load of the whole stock clears the grain',
  { tag: '@acceptance' },
  async ({ page }) => {
    const farm = await createFarmWithBin({ currentBu: 1200 })
    await openFirstBin(page, farm)

    await getButton(page, 'Load out').tap()
    await getField(page, 'Bushels').fill('1200')
    await getButton(page, 'Save load').tap()

    await expect(page.getByRole('dialog')).toContainText(/Empty0\sbu/)
    await expect.poll(() => fetchFirstBin(farm)).toMatchObject({ currentBu: 0, grainType: null })
  },
)

test('the next scale load takes 7 taps', async ({ page }) => {
  const farm = await createFarm()
  await logLoad(farm.owner, await addBin(farm), SCALE_LOAD)
  await addBin(farm)
  await openFarm(page, farm)

  await getButton(page, 'New load').tap()
  await expect(getField(page, 'Gross')).toBeFocused()
  await page.keyboard.type('84260')
  await getButton(page, 'Save load').tap()

  await expect.poll(() => fetchFirstBin(farm)).toMatchObject({ currentBu: 1931 })
})

test('a repeat takes 2 taps', async ({ page }) => {
  const farm = await createFarm()
  await logLoad(farm.owner, await addBin(farm), SCALE_LOAD)
  await openFarm(page, farm)

  await getRow(page, /^Repeat last load/).tap()
  await getButton(page, 'Save load').tap()

  await expect.poll(() => fetchFirstBin(farm)).toMatchObject({ currentBu: 2000 })
})

test('a form shows no error between its save and its closing', async ({ page }) => {
  const farm = await createFarmWithBin({ currentBu: 1000 })
  await openFarm(page, farm)
  const shownTexts = await recordPageTexts(page)

  await saveNewLoad(page, '900')

  await expect(getRow(page, /^Wheat 1 bin/)).toContainText('1,900 bu')
  expect((await shownTexts.jsonValue()).join()).not.toContain('Already saved')
})
