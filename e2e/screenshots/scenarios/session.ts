import { randomUUID } from 'node:crypto'

import { addBin, createAccount, createFarm } from '../../support/api'
import { getByRole, launchApp, openApp, openFarm } from '../../support/app'
import { saveNewLoad } from '../../support/farmScreens'
import { test } from '../tour'

test('a stored queue that cannot be read', async ({ page, tour }) => {
  const account = await createAccount()
  const queueKey = `binstead/v1/${account.user.id}/queue`
  await page.addInitScript((key) => localStorage.setItem(key, '[{'), queueKey)
  await openApp(page, account)
  await tour.captureScreen('01-crash', 'Reopen Binstead')
})

test('the notices on Sign in', async ({ page, tour }) => {
  const farm = await createFarm()
  await openFarm(page, farm)
  await farm.owner.api.post('/auth/sign-out')
  await tour.captureScreen('02-expired', 'Your sign-in has expired')
  await launchApp(page, `/invitations/${randomUUID()}`)
  await tour.captureScreen('03-invitation-waiting', 'An invitation is waiting')
  await tour.fillFields({ 'Email address': farm.owner.email })
  await tour.tapButtons('Email me a code', 'Send a new code')
  await tour.captureScreen('04-code-resent', 'New code sent')
})

test('leaving with unsent work', async ({ page, context, tour }) => {
  const farm = await createFarm()
  await addBin(farm, { currentBu: 4000 })
  await openFarm(page, farm)
  await context.setOffline(true)
  await saveNewLoad(page, '905')
  await getByRole(page, 'tab', 'Account').tap()
  await tour.captureScreen('05-account', 'Privacy policy')
  await tour.tapButtons('Sign out')
  await tour.captureScreen('06-sign-out', 'Sign out now')
  await page.route('**/truckloads', (route) => route.abort())
  await context.setOffline(false)
  await tour.tapButtons('Cancel', 'Delete account', 'Delete my account')
  await tour.captureConfirmation('07-delete-account')
  await context.setOffline(true)
  await tour.tapButtons('Delete forever')
  await tour.captureScreen('08-error-toast', 'This needs a signal')
})
