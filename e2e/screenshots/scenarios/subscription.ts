import { addBin, addMember, createAccount, createFarm, expireSubscription } from '../../support/api'
import { getByRole, openApp, openFarm } from '../../support/app'
import { API_URL } from '../../support/settings'
import { test } from '../tour'

function rejectPurchases(page, status, reason) {
  const json = { reason, message: reason }
  return page.route(`${API_URL}/subscription/verify`, (route) => route.fulfill({ status, json }))
}

/** An owner's second farm, which is read-only once the subscription has expired. */
async function createLapsedFarm() {
  const { owner } = await createFarm()
  const farm = await createFarm({ owner, name: 'River Quarter' })
  await addBin(farm, { currentBu: 6200 })
  const editor = await addMember(farm, 'editor')
  await expireSubscription(owner)
  return { farm, editor }
}

test('purchases that do not complete', async ({ page, tour }) => {
  await openFarm(page, await createFarm({ owner: await createAccount() }))
  await tour.tapButtons('Back', 'New farm')
  await tour.captureScreen('01-second-farm', 'The free plan has one farm')
  await tour.tapButtons('Restore purchase')
  await tour.captureScreen('02-nothing-to-restore', 'No active subscription found')
  await rejectPurchases(page, 503, 'storeUnavailable')
  await tour.tapButtons('Subscribe')
  await tour.captureScreen('03-unconfirmed', 'charged twice')
  await rejectPurchases(page, 409, 'accountMismatch')
  await tour.tapButtons('Close')
  await getByRole(page, 'tab', 'Account').tap()
  await tour.tapButtons(/^Restore purchase/)
  await tour.captureScreen('04-account-mismatch', 'that you subscribed with')
})

test('a lapsed owner', async ({ page, context, tour }) => {
  const { farm } = await createLapsedFarm()
  await openApp(page, farm.owner)
  await tour.captureScreen('05-lapsed-farms', 'Read-only')
  await tour.tapButtons(/^River Quarter/)
  await tour.captureScreen('06-lapsed-home', 'This farm is read-only')
  await getByRole(page, 'tab', 'Account').tap()
  await tour.captureScreen('07-lapsed-account', 'Binstead Pro ended')
  await context.setOffline(true)
  await tour.tapButtons('Subscribe')
  await tour.captureScreen('08-paywall-offline', 'needs a connection')
})

test("a lapsed owner's editor", async ({ page, tour }) => {
  const { farm, editor } = await createLapsedFarm()
  await openFarm(page, farm, editor)
  await tour.captureScreen('09-editor-home', 'This farm is read-only')
  await tour.tapButtons('Layout')
  await tour.captureScreen('10-read-only-layout', 'subscription ended')
  await tour.tapButtons('Back', 'Calculator')
  await tour.captureScreen('11-editor-paywall', 'Your own plan')
})

test('a purchase that is being confirmed', async ({ page, tour }) => {
  await page.route(`${API_URL}/subscription/verify`, () => undefined)
  await openFarm(page, await createFarm({ owner: await createAccount() }))
  await tour.tapButtons('Calculator', 'Subscribe')
  await page.getByText('Confirming with the store').waitFor()
  await tour.captureFrame('12-confirming')
})
