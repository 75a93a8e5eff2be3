import { expect, test } from '@playwright/test'

import { addBin, addMember, createFarm } from './support/api'
import { getButton, launchApp } from './support/app'
import {
  dragFromPalette,
  expectCenterNear,
  expectSavedElements,
  openLayout,
  openLayoutWithBin,
  showLayout,
} from './support/layout'
import {
  dragFinger,
  dragFingers,
  getCenter,
  longPressUntil,
  offsetPoint,
  pinchFingers,
} from './support/touch'

// Screen points. A drop snaps to 0.5 m, and a pan starts only after the finger has travelled.
const SNAP_TOLERANCE = 3
const PAN_TOLERANCE = 16

test(
  'a dragged bin and shed keep their positions after a restart',
  { tag: '@acceptance' },
  async ({ page }) => {
    const farm = await createFarm()
    await openLayout(page, farm)
    const binPoint = { x: 110, y: 240 }
    const shedPoint = { x: 270, y: 420 }

    await dragFromPalette(page, 'round bin', binPoint)
    await dragFromPalette(page, 'shed', shedPoint)
    await expectSavedElements(farm, [{ kind: 'roundBin' }, { kind: 'shed' }])
    await launchApp(page)
    await showLayout(page)

    await expectCenterNear(getButton(page, 'Round bin, Set up'), binPoint, SNAP_TOLERANCE)
    await expectCenterNear(getButton(page, 'Shed'), shedPoint, SNAP_TOLERANCE)
  },
)

test('a drag moves a bin to the half-metre grid and saves it', async ({ page }) => {
  const { farm, center, scale } = await openLayoutWithBin(page)

  await dragFinger(page, center, offsetPoint(center, 7.4 * scale, 5.1 * scale))

  await expectSavedElements(farm, [{ x: 17.5, y: 15 }])
})

test('a drag past the boundary leaves the bin inside the yard', async ({ page }) => {
  const { farm, center } = await openLayoutWithBin(page)

  await dragFinger(page, center, offsetPoint(center, -180, -180))

  await expectSavedElements(farm, [{ x: 5, y: 5 }])
})

test('a pinch zooms about the fingers', async ({ page }) => {
  const { bin, center } = await openLayoutWithBin(page)
  await dragFinger(page, { x: 300, y: 500 }, { x: 300, y: 400 })
  await expectCenterNear(bin, offsetPoint(center, 0, -100), PAN_TOLERANCE)
  const focalPoint = await getCenter(bin)
  const { width } = await bin.boundingBox()

  await pinchFingers(page, focalPoint, 100, 300)

  await expect.poll(async () => (await bin.boundingBox()).width).toBeGreaterThan(1.5 * width)
  await expectCenterNear(bin, focalPoint, PAN_TOLERANCE)
})

test('two fingers on a bin pan the map and do not move the bin', async ({ page }) => {
  const { bin, center } = await openLayoutWithBin(page)
  const startPoints = [offsetPoint(center, -30, 0), offsetPoint(center, 30, 0)]

  await dragFingers(
    page,
    startPoints,
    startPoints.map((point) => offsetPoint(point, -60, -90)),
  )

  await expectCenterNear(bin, offsetPoint(center, -60, -90), PAN_TOLERANCE)
  await expect(getButton(page, 'Undo')).toBeDisabled()
})

test('a drop lands under the finger on a zoomed and panned map', async ({ page }) => {
  const { center } = await openLayoutWithBin(page)
  await pinchFingers(page, center, 300, 120)
  await dragFinger(page, { x: 330, y: 500 }, { x: 230, y: 380 })
  const dropPoint = { x: 280, y: 440 }

  await dragFromPalette(page, 'dryer', dropPoint)

  await expectCenterNear(getButton(page, 'Dryer'), dropPoint, SNAP_TOLERANCE)
})

test('a moved bin lands under the finger on a map that is zoomed in', async ({ page }) => {
  const { bin, center } = await openLayoutWithBin(page)
  await pinchFingers(page, center, 100, 300)
  const dropPoint = { x: 240, y: 450 }

  await dragFinger(page, await getCenter(bin), dropPoint)

  await expect(getButton(page, 'Undo')).toBeEnabled()
  await expectCenterNear(bin, dropPoint, PAN_TOLERANCE)
})

test('a release over the palette adds nothing', async ({ page }) => {
  const farm = await createFarm()
  await openLayout(page, farm)

  await dragFromPalette(page, 'shed', await getCenter(getButton(page, 'Add label')))
  await dragFromPalette(page, 'dryer', { x: 200, y: 200 })

  await expectSavedElements(farm, [{ kind: 'dryer' }])
})

test('a long press offers Rotate, which saves the new angle', async ({ page }) => {
  const { farm, center } = await openLayoutWithBin(page)

  await longPressUntil(page, center, getButton(page, 'Rotate'))
  await getButton(page, 'Rotate').tap()

  await expectSavedElements(farm, [{ x: 10, y: 10, rotation: 45 }])
})

test("a drag of a road's handle lengthens it", async ({ page }) => {
  const farm = await createFarm()
  await openLayout(page, farm)
  await getButton(page, 'Add road').tap()
  const { x, y, width, height } = await getButton(page, 'Road').boundingBox()
  const handlePoint = { x: x + width, y: y + height / 2 }

  await dragFinger(page, handlePoint, offsetPoint(handlePoint, 0.52 * width, 0))

  await expectSavedElements(farm, [{ x: 65, width: 30, height: 4 }])
})

test("a viewer's drag pans the map instead of moving a bin", async ({ page }) => {
  const farm = await createFarm()
  await addBin(farm)
  await addBin(farm)
  await openLayout(page, farm, await addMember(farm, 'viewer'))
  const otherBin = page.getByRole('button', { name: /^Bin 2,/ })
  const otherCenter = await getCenter(otherBin)
  const center = await getCenter(page.getByRole('button', { name: /^Bin 1,/ }))

  await dragFinger(page, center, offsetPoint(center, 0, -100))

  await expectCenterNear(otherBin, offsetPoint(otherCenter, 0, -100), PAN_TOLERANCE)
})

test('a mouse drag from the palette adds one element', async ({ page }) => {
  const farm = await createFarm()
  await openLayout(page, farm)

  await getButton(page, 'Add round bin').hover()
  await page.mouse.down()
  await page.mouse.move(110, 240, { steps: 10 })
  await page.mouse.up()
  await getButton(page, 'Add shed').click()

  await expectSavedElements(farm, [{ kind: 'roundBin' }, { kind: 'shed' }])
})
