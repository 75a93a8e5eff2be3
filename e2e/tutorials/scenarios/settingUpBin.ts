import { expect } from '@playwright/test'

import { createFarm } from '../../support/api'
import { getButton, getByRole, getField, getText } from '../../support/app'
import { dragFromPalette, openLayout } from '../../support/layout'
import { recordTutorial } from '../recorder/recordTutorial'

recordTutorial('setting-up-a-bin', async (page, recorder) => {
  await openLayout(page, await createFarm())
  await dragFromPalette(page, 'hopper bin', { x: 196, y: 300 })

  await recorder.showCaption('Tap a new bin on the map.')
  await recorder.tapControl(getButton(page, 'Hopper bin, Set up'))

  await recorder.showCaption('Enter its size. The capacity shows as you type.')
  await recorder.tapControl(getByRole(page, 'radio', '24 ft wide'))
  await recorder.typeText(getField(page, 'Eave height'), '22')
  await recorder.typeText(getField(page, 'Cone height'), '8')

  await recorder.showCaption('Check the bushels, and save.')
  await recorder.tapControl(getButton(page, 'Save bin'))

  await recorder.showCaption('Already holding grain? Open the bin and set the amount.')
  await recorder.tapControl(getButton(page, /^Bin 1,/))
  await recorder.tapControl(getButton(page, /Set the amount/))

  await recorder.showCaption('Enter the bushels, the grain and its moisture.')
  await recorder.typeText(getField(page, 'Amount in the bin'), '5400')
  await recorder.tapControl(getButton(page, /^Grain:/))
  await recorder.tapControl(getButton(page, /^Wheat/))
  await recorder.typeText(getField(page, 'Moisture'), '13.8')
  await recorder.tapControl(getButton(page, 'Save amount'))
  await expect(getText(page, '13.8%')).toBeVisible()

  await recorder.showCaption('Now you see what it holds, and the room left.')
  await recorder.captureThumbnail(getText(page, /bu capacity$/), 18)
})
