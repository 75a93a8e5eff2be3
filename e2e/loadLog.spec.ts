import { expect, test } from '@playwright/test'

import { addBin, createFarm, createFarmWithBin, fetchFirstBin, logLoad } from './support/api'
import { getButton, getField, getText, openFarm, waitForLayoutEvents } from './support/app'
import { getRow } from './support/farmScreens'
import { dragFinger, getCenter, offsetPoint } from './support/touch'

/** The list recycles its rows, so their order in the page is not their order on the screen. */
function scrollToLowestRow(page) {
  return getRow(page, /^Wheat into/).evaluateAll((rows) => {
    const getTop = (row) => row.getBoundingClientRect().top
    rows.sort((first, second) => getTop(second) - getTop(first))[0].scrollIntoView()
  })
}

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
    const row = getRow(page, /^Wheat out of Bin 1/)
    await row.waitFor()
    await waitForLayoutEvents(page)
    const rowCenter = await getCenter(row)

    await dragFinger(page, rowCenter, offsetPoint(rowCenter, -120, 0))
    await getText(page, 'Void').first().tap()
    await getField(page, 'Reason').fill('Never hauled')
    await getButton(page, 'Void this load').tap()
    await expect(getRow(page, /Voided: Never hauled/)).toBeVisible()
    await getButton(page, 'Back').tap()

    await expect(getRow(page, /^Wheat 1 bin/)).toContainText(/1,200\sbu14.0% moisture/)
  },
)

test('a correction replaces the amount', async ({ page }) => {
  const farm = await createFarmWithBin({ currentBu: 1200 })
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
    await scrollToLowestRow(page)
    expect(await getText(page, '#oldest').count()).toBe(1)
  }).toPass({ intervals: [100] })
})
