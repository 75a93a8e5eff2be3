import { expect } from '@playwright/test'

import { getButton, getByRole, getField, getText } from '../../support/app'
import { openDemoFarmAs } from '../../support/demoFarm'
import { getCenter, offsetPoint } from '../../support/touch'
import { recordTutorial } from '../recorder/recordTutorial'

recordTutorial('logging-loads', async (page, recorder) => {
  const loadRow = getButton(page, /into Bin 7.*931/)
  await openDemoFarmAs(page, 'owner')

  await recorder.showCaption('With Binstead Pro, tap New load and pick the bin.')
  await recorder.tapControl(getButton(page, 'New load'))
  await recorder.tapControl(getButton(page, /Which bin|Change/))
  await recorder.tapControl(getButton(page, /^Bin 7/).last())

  await recorder.showCaption('Enter bushels, or the weights from the scale ticket.')
  await recorder.tapControl(getByRole(page, 'radio', 'Scale weight'))
  await recorder.typeText(getField(page, 'Gross'), '83760')
  await recorder.typeText(getField(page, 'Tare'), '27900')
  await recorder.typeText(getField(page, 'Moisture'), '14.1')
  await recorder.scrollToElement(getText(page, /^931(\.0)? bu$/))

  await recorder.showCaption('Check the bushels and save. It works with no signal.')
  await recorder.tapControl(getButton(page, 'Save load'))

  await recorder.showCaption('Truckloads lists every load, in and out.')
  await recorder.tapControl(getButton(page, 'Truckloads'))
  await expect(loadRow).toBeVisible()

  await recorder.showCaption('Made a mistake? Swipe to void, or tap to correct.')
  await recorder.captureThumbnail(loadRow, 46)
  await recorder.dragControl(loadRow, offsetPoint(await getCenter(loadRow), -130, 0))
})
