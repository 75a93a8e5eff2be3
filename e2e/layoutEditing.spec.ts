import { expect, test } from '@playwright/test'

import { fetchSnapshot } from './support/api'
import { dropNextResponse, getButton, getByRole, getText } from './support/app'
import { expectSavedElements, openLayoutWithBin } from './support/layout'
import { dragFinger, longPressUntil, offsetPoint } from './support/touch'

function getMinCenterDistance(elements) {
  const distances = elements.flatMap((first, index) =>
    elements.slice(index + 1).map((second) => Math.hypot(first.x - second.x, first.y - second.y)),
  )
  return Math.min(...distances)
}

test('one long press and 39 taps make 40 bins inside the yard, with no overlap', async ({
  page,
}) => {
  const { farm, center } = await openLayoutWithBin(page)
  const diameter = 9.14

  await longPressUntil(page, center, getButton(page, 'Duplicate'))
  for (let binNumber = 2; binNumber <= 40; binNumber++) {
    await getButton(page, 'Duplicate').tap()
    await expect(getByRole(page, 'toolbar', `Bin ${binNumber}`)).toBeVisible()
  }

  await expect.poll(async () => (await fetchSnapshot(farm)).bins.length).toBe(40)
  const { layoutElements } = await fetchSnapshot(farm)
  const coordinates = layoutElements.flatMap(({ x, y }) => [x, y])
  expect(Math.min(...coordinates)).toBeGreaterThanOrEqual(diameter / 2)
  expect(Math.max(...coordinates)).toBeLessThanOrEqual(120 - diameter / 2)
  expect(getMinCenterDistance(layoutElements)).toBeGreaterThanOrEqual(diameter)
})

test('an offline move of a bin that another member deleted does not restore it', async ({
  page,
  context,
}) => {
  const { farm, bin, center, layoutElementId } = await openLayoutWithBin(page)
  await context.setOffline(true)
  await dragFinger(page, center, offsetPoint(center, 80, 0))
  await expect(getText(page, '1 change to sync')).toBeVisible()

  await farm.owner.api.delete(`/layout-elements/${layoutElementId}`)
  await context.setOffline(false)

  await expect(bin).toBeHidden()
  await expect(getText(page, 'Saves as you drop')).toBeVisible()
  await expectSavedElements(farm, [])
})

test('a move whose response is lost is sent again and saved once', async ({ page }) => {
  const { farm, center, scale } = await openLayoutWithBin(page)
  const { revision } = await fetchSnapshot(farm)
  await dropNextResponse(page, 'PATCH', '**/layout-elements/*')
  const retryResponse = page.waitForResponse('**/layout-elements/*')

  await dragFinger(page, center, offsetPoint(center, 5 * scale, 0))
  await retryResponse

  expect(await fetchSnapshot(farm)).toMatchObject({
    revision: revision + 1,
    layoutElements: [{ x: 15, y: 10 }],
  })
})
