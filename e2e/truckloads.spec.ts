import { expect, test } from '@playwright/test'

import { addBin, createFarm, fetchSnapshot, logLoad } from './support/api'
import { getButton, getField, getText, openFarm } from './support/app'
import { chooseGrain, getRow, openFirstBin, saveNewLoad } from './support/farmScreens'
import { dragFinger, getCenter, offsetPoint } from './support/touch'

const SCALE_LOAD = { grossLb: 88_400, tareLb: 28_400, testWeightLbPerBu: 60 }

async function fetchFirstBin(farm) {
  return (await fetchSnapshot(farm)).bins[0]
}

test(
  'a load into an empty bin sets its grain, moisture and fill',
  { tag: '@acceptance' },
  async ({ page }) => {
    const farm = await createFarm()
    await addBin(farm)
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
  const farm = await createFarm()
  await addBin(farm, { currentBu: 9500 })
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
    const farm = await createFarm()
    await addBin(farm, { currentBu: 1200 })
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
    const farm = await createFarm()
    await addBin(farm, { currentBu: 1200 })
    await openFirstBin(page, farm)

    await getButton(page, 'Load out').tap()
    await getField(page, 'Bushels').fill('1200')
    await getButton(page, 'Save load').tap()

    await expect(page.getByRole('dialog')).toContainText(/Empty0\sbu/)
    await expect.poll(() => fetchFirstBin(farm)).toMatchObject({ currentBu: 0, grainType: null })
  },
)

test(
  'a swipe voids the out-load and restores the bin',
  { tag: '@acceptance' },
  async ({ page }) => {
    const farm = await createFarm()
    const bin = await addBin(farm, { currentBu: 1200 })
    await logLoad(farm.owner, bin, { direction: 'out', bushels: 1200 })
    await openFarm(page, farm)
    await getButton(page, 'Truckloads').tap()
    await expect(getButton(page, 'Export these loads')).toBeVisible()
    const rowCenter = await getCenter(getRow(page, /^Wheat out of Bin 1/))

    await dragFinger(page, rowCenter, offsetPoint(rowCenter, -120, 0))
    await getText(page, 'Void').first().tap()
    await getField(page, 'Reason').fill('Never hauled')
    await getButton(page, 'Void this load').tap()
    await expect(getRow(page, /Voided: Never hauled/)).toBeVisible()
    await getButton(page, 'Back').tap()

    await expect(getRow(page, /^Wheat 1 bin/)).toContainText(/1,200\sbu14.0% moisture/)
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

test('a correction replaces the amount', async ({ page }) => {
  const farm = await createFarm()
  await addBin(farm, { currentBu: 1200 })
  await openFarm(page, farm)

  await getRow(page, /^Wheat into Bin 1/).tap()
  await getButton(page, 'Correct').tap()
  await getField(page, 'Bushels').fill('1150.5')
  await getButton(page, 'Save correction').tap()

  await expect.poll(() => fetchFirstBin(farm)).toMatchObject({ currentBu: 1150.5 })
})

test('scrolling the log reaches a load older than the cache', async ({ page }) => {
  const farm = await createFarm()
  const bin = await addBin(farm, { currentBu: 10, ticketNo: 'oldest' })
  for (let index = 0; index < 110; index++) await logLoad(farm.owner, bin, { bushels: 10 })
  await openFarm(page, farm)

  await getButton(page, 'Truckloads').tap()

  await expect(async () => {
    await getRow(page, /^Wheat into/).evaluateAll((rows) =>
      rows
        .sort((a, b) => b.getBoundingClientRect().y - a.getBoundingClientRect().y)[0]
        .scrollIntoView(),
    )
    expect(await getText(page, '#oldest').count()).toBe(1)
  }).toPass({ intervals: [100] })
})

test('a form shows no error between its save and its closing', async ({ page }) => {
  const farm = await createFarm()
  await addBin(farm, { currentBu: 1000 })
  await openFarm(page, farm)
  const shownTexts = await page.evaluateHandle(() => {
    const texts = []
    new MutationObserver(() => texts.push(document.body.textContent)).observe(document.body, {
      childList: true,
      subtree: true,
    })
    return texts
  })

  await saveNewLoad(page, '900')

  await expect(getRow(page, /^Wheat 1 bin/)).toContainText('1,900 bu')
  expect((await shownTexts.jsonValue()).join()).not.toContain('Already saved')
})
