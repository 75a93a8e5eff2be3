import { expect } from '@playwright/test'

import { signInAccount } from '../../support/api'
import { getButton, getByRole, getField, openApp } from '../../support/app'
import { openDemoFarmAs } from '../../support/demoFarm'
import { recordTutorial } from '../recorder/recordTutorial'

recordTutorial('sharing', async (page, recorder) => {
  const invitee = await signInAccount('alex@example.com')
  await invitee.api.patch('/me', { displayName: 'Alex' })
  await openDemoFarmAs(page, 'owner')

  await recorder.showCaption('To add your crew, open Members and invite them.')
  await recorder.tapControl(getButton(page, 'Members'))
  await recorder.captureThumbnail(getButton(page, /^Manage Dana/), -96)
  await recorder.tapControl(getButton(page, 'Invite someone'))

  await recorder.showCaption('Enter their email address.')
  await recorder.typeText(getField(page, 'Their email address'), invitee.email)

  await recorder.showCaption('A viewer only looks. An editor logs loads and edits bins.')
  await recorder.tapControl(getByRole(page, 'radio', 'Viewer'))
  await recorder.tapControl(getByRole(page, 'radio', 'Editor'))
  await recorder.tapControl(getButton(page, 'Send invitation'))
  await expect(getButton(page, /^Revoke/)).toBeVisible()

  await recorder.showCaption('They get an email, and have 7 days to answer.')

  await openApp(page, invitee)
  await expect(getButton(page, 'Accept')).toBeVisible()
  await recorder.showCaption('On their own phone, they sign in and tap Accept.')
  await recorder.tapControl(getButton(page, 'Accept'))
  await expect(getButton(page, 'Accept')).toBeHidden()
  await recorder.tapControl(getButton(page, /^North Place/))

  await recorder.showCaption('Now you both see the same bins and bushels.')
})
