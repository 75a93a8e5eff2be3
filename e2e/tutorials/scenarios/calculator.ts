import { expect } from '@playwright/test'

import { getButton, getByRole, getField, getText } from '../../support/app'
import { openDemoFarmAs } from '../../support/demoFarm'
import { recordTutorial } from '../recorder/recordTutorial'

recordTutorial('calculator', async (page, recorder) => {
  const intakeField = getField(page, 'What if I bring in')
  await openDemoFarmAs(page, 'owner')

  await recorder.showCaption('Will the crop fit? With Binstead Pro, open the Calculator.')
  await recorder.tapControl(getButton(page, 'Calculator'))

  await recorder.showCaption('It shows the room left in each bin of a yard.')

  await recorder.showCaption('By grain counts only the bins that can take that grain.')
  await recorder.tapControl(getByRole(page, 'radio', 'By grain'))

  await recorder.showCaption('Enter the bushels you expect to bring in.')
  await recorder.typeText(intakeField, '12000')
  await expect(getText(page, 'Fits')).toBeVisible()
  await recorder.captureThumbnail(intakeField, -20)

  await recorder.showCaption('It fits, and you see which bins to fill first.')

  await recorder.showCaption("If it won't fit, you see how much is left over.")
  await recorder.typeText(intakeField, '45000')
  await expect(getText(page, 'Fits')).toBeHidden()
})
