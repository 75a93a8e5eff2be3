import { addMember, createFarm } from '../../support/api'
import { getButton } from '../../support/app'
import { openLayout, openLayoutWithBin } from '../../support/layout'
import { getCenter } from '../../support/touch'
import { test } from '../tour'

/** A short screen starts with the palette collapsed. */
async function expandPalette(page) {
  const toggle = getButton(page, 'Add to the yard')
  if (await toggle.isVisible()) await toggle.tap()
}

test('selecting, deleting and adding', async ({ page, tour }) => {
  await openLayoutWithBin(page, { currentBu: 6200 })
  await tour.tapButtons('Select')
  await tour.captureScreen('01-select-mode', 'Cancel')
  await tour.tapButtons(/^Bin 1,/, 'Delete')
  await tour.captureScreen('02-bin-not-empty', 'still holds grain')
  await tour.tapButtons('Not now')
  await expandPalette(page)
  await tour.tapButtons('Add flat storage')
  await tour.captureScreen('03-bin-without-setup', 'Duplicate')
  await tour.tapButtons('Edit')
  await tour.fillFields({ Length: '60', Width: '40', 'Eave height': '8' })
  await tour.captureScreen('04-flat-storage-setup', 'Save bin')
  await tour.discardForm()
  await tour.tapButtons('Yard settings')
  await tour.captureScreen('05-yard-settings', 'Delete yard')
})

test('a viewer of an empty yard', async ({ page, tour }) => {
  const farm = await createFarm()
  await openLayout(page, farm, await addMember(farm, 'viewer'))
  await tour.captureScreen('06-viewer-empty-yard', 'View only')
  await farm.owner.api.delete(`/yards/${farm.yardId}`)
  await tour.captureScreen('07-deleted-yard', 'This yard was deleted')
  await tour.tapButtons('Go back')
  await tour.captureScreen('08-viewer-no-yards', 'No yards yet')
})

test('a drag from the palette', async ({ page, tour }) => {
  const { center } = await openLayoutWithBin(page)
  await expandPalette(page)
  const tileCenter = await getCenter(getButton(page, 'Add dryer'))
  await page.mouse.move(tileCenter.x, tileCenter.y)
  await page.mouse.down()
  await page.mouse.move(center.x, center.y - 110, { steps: 20 })
  await tour.captureFrame('09-drag')
})

test('an element that is deleted while it is open', async ({ page, tour }) => {
  const farm = await createFarm()
  await openLayout(page, farm)
  const saveResponse = page.waitForResponse('**/layout-elements/*')
  await tour.tapButtons('Add dryer', 'Edit')
  await farm.owner.api.delete((await saveResponse).url())
  await tour.captureScreen('10-deleted-element', 'Someone took it off the map')
})
