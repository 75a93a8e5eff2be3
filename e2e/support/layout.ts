import { expect } from '@playwright/test'

import { addBin, createFarm, fetchSnapshot } from './api'
import { getButton, openFarm, waitForLayoutEvents } from './app'
import { dragFinger, getCenter } from './touch'

export async function showLayout(page) {
  await getButton(page, 'Layout').tap()
  await expect(getButton(page, 'Fit to yard')).toBeVisible()
  await waitForLayoutEvents(page)
}

export async function openLayout(page, farm, account = farm.owner) {
  await openFarm(page, farm, account)
  await showLayout(page)
}

/** Opens a yard whose only element is "Bin 1", 9.14 m wide, at (10, 10). */
export async function openLayoutWithBin(page, binOptions = {}) {
  const farm = await createFarm()
  const { layoutElementId } = await addBin(farm, binOptions)
  await openLayout(page, farm)
  const bin = page.getByRole('button', { name: /^Bin 1,/ })
  const scale = (await bin.boundingBox()).width / 9.14
  return { farm, bin, layoutElementId, scale, center: await getCenter(bin) }
}

export async function dragFromPalette(page, kindName, point) {
  await dragFinger(page, await getCenter(getButton(page, `Add ${kindName}`)), point)
}

export async function expectCenterNear(locator, expectedPoint, tolerance) {
  const measureDistance = async () => {
    const { x, y } = await getCenter(locator)
    return Math.hypot(x - expectedPoint.x, y - expectedPoint.y)
  }
  await expect.poll(measureDistance).toBeLessThanOrEqual(tolerance)
}

export async function expectSavedElements(farm, expectedElements) {
  const fetchElements = async () => (await fetchSnapshot(farm)).layoutElements
  await expect.poll(fetchElements).toMatchObject(expectedElements)
}
