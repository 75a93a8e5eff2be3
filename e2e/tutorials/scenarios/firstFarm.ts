import { expect } from '@playwright/test'

import { createAccount } from '../../support/api'
import { getButton, getField, openApp } from '../../support/app'
import { recordTutorial } from '../recorder/recordTutorial'

recordTutorial('first-farm', async (page, recorder) => {
  await openApp(page, await createAccount())
  await expect(getButton(page, 'Create a farm')).toBeVisible()

  await recorder.showCaption('Start with a farm. It holds your yards, bins and loads.')
  await recorder.tapControl(getButton(page, 'Create a farm'))

  await recorder.showCaption('Give it the name your crew knows, and save.')
  await recorder.typeText(getField(page, 'Farm name'), 'North Place')
  await recorder.captureThumbnail(getField(page, 'Farm name'), -70)
  await recorder.tapControl(getButton(page, 'Save farm'))
  await expect(getButton(page, 'Add yard')).toBeVisible()

  await recorder.showCaption('Add a yard for each place where you keep grain.')
  await recorder.tapControl(getButton(page, 'Add yard'))

  await recorder.showCaption('Name it. You can change its size later.')
  await recorder.typeText(getField(page, 'Yard name'), 'Main yard')
  await recorder.tapControl(getButton(page, 'Save yard'))
  await expect(getButton(page, 'Add round bin')).toBeVisible()

  await recorder.showCaption('The yard opens as a blank map, ready for your bins.')
  await recorder.tapControl(getButton(page, 'Back'))

  await recorder.showCaption("This is your farm's home. Everything starts from here.")
})
