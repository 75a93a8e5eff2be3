import { randomUUID } from 'node:crypto'

import {
  addBin,
  addMember,
  createFarm,
  expireSubscription,
  logLoad,
  setStock,
} from '../../support/api'
import { getButton, getByRole, openFarm } from '../../support/app'
import { saveNewLoad } from '../../support/farmScreens'
import { test } from '../tour'

test('an amount that is set while a load arrives', async ({ page, context, tour }) => {
  const farm = await createFarm()
  const bin = await addBin(farm, { currentBu: 4000 })
  const editor = await addMember(farm, 'editor')
  await openFarm(page, farm)
  await tour.openBin(/^Bin 1,/)
  await context.setOffline(true)
  await tour.tapButtons('More bin actions', /^Set amount/)
  await tour.fillFields({ 'Amount in the bin': '3800' })
  await tour.tapButtons('Save amount', 'History')
  await tour.captureScreen('01-pending-amount', 'Amount set')
  await tour.tapButtons('Back', 'Close bin')
  await logLoad(editor, bin, { bushels: 905 })
  await context.setOffline(false)
  await tour.dismissFailureToast()
  await tour.captureScreen('02-home', 'not saved')
  await tour.tapButtons('Layout')
  await tour.captureScreen('03-layout', '1 change not saved')
  await tour.tapButtons(/^Review changes/)
  await tour.captureScreen('04-failed-amount', 'Discard')
  await tour.tapButtons('Edit')
  await tour.captureScreen('05-amount-changed', 'The book went from')
  await tour.fillFields({ 'Amount in the bin': '4700' })
  await tour.tapButtons('Save amount')
  await tour.captureScreen('06-nothing-to-send', 'Nothing left to send')
})

test('a load that arrives after the amount was set', async ({ page, context, tour }) => {
  const farm = await createFarm()
  const bin = await addBin(farm, { currentBu: 4000 })
  await openFarm(page, farm)
  await context.setOffline(true)
  await saveNewLoad(page, '905')
  await tour.tapButtons(/waiting to sync/)
  await setStock(farm.owner, bin, { expectedCurrentBu: 4000, currentBu: 4900 })
  await context.setOffline(false)
  await tour.dismissFailureToast()
  await tour.captureScreen('07-already-counted', 'Discard')
  await tour.tapButtons('Discard')
  await tour.captureScreen('08-discard', 'Discard it')
})

test('a void that a later load blocks', async ({ page, context, tour }) => {
  const farm = await createFarm()
  const bin = await addBin(farm, { currentBu: 1000 })
  await openFarm(page, farm)
  await context.setOffline(true)
  await tour.tapButtons(/^Wheat into/, 'Void')
  await tour.fillFields({ Reason: 'Wrong bin' })
  await tour.tapButtons('Void this load', /waiting to sync/)
  await logLoad(farm.owner, bin, { direction: 'out', bushels: 700 })
  await context.setOffline(false)
  await tour.dismissFailureToast()
  await tour.captureScreen('09-failed-void', 'That load:')
  await tour.tapButtons('Back', /^Wheat into/, 'Void')
  await tour.captureScreen('10-blocked-void', "This can't be voided")
})

test('a grain that another member added first', async ({ page, context, tour }) => {
  const farm = await createFarm()
  await openFarm(page, farm)
  await context.setOffline(true)
  await tour.tapButtons('Farm settings', /^Grain types/, 'Add a grain')
  await getByRole(page, 'radio', 'Flax').tap()
  await tour.tapButtons('Save grain', /^Flax/)
  await tour.captureScreen('11-custom-grain', 'Delete grain')
  await tour.tapButtons('Back', 'Back', 'Back', /waiting to sync/)
  const grainType = { id: randomUUID(), name: 'flax', defaultTestWeight: 56 }
  await farm.owner.api.post(`/farms/${farm.id}/grain-types`, grainType)
  await context.setOffline(false)
  await tour.dismissFailureToast()
  await tour.captureScreen('12-duplicate-grain', 'Dismiss')
})

test('a measurement that is entered while a load arrives', async ({ page, tour }) => {
  const farm = await createFarm()
  const bin = await addBin(farm, { currentBu: 4000 })
  await openFarm(page, farm)
  await tour.openBin(/^Bin 1,/)
  await tour.tapButtons('More bin actions', 'Measure the bin')
  await tour.fillFields({ 'Eave down to the grain': '11' })
  await logLoad(farm.owner, bin, { bushels: 905 })
  await tour.captureScreen('13-measurement', 'The book went from')
})

test('unsent work of an editor who became a viewer', async ({ page, context, tour }) => {
  const farm = await createFarm()
  await addBin(farm, { currentBu: 4000 })
  const editor = await addMember(farm, 'editor')
  await openFarm(page, farm, editor)
  await context.setOffline(true)
  await saveNewLoad(page, '905')
  await tour.tapButtons('All bins', 'Add bin')
  await tour.fillFields({ Diameter: '30', 'Eave height': '20' })
  await tour.tapButtons('Save bin', 'Back')
  await farm.owner.api.patch(`/farms/${farm.id}/members/${editor.user.id}`, { role: 'viewer' })
  await context.setOffline(false)
  await tour.captureScreen('14-several-failures', '1 more failed')
  await tour.dismissFailureToast()
  await tour.tapButtons(/1 more failed/)
  await tour.captureScreen('15-held-change', 'This also holds back')
})

test('a void of a load that another member corrects', async ({ page, context, tour }) => {
  const farm = await createFarm()
  const load = await logLoad(farm.owner, await addBin(farm), { bushels: 1000 })
  await openFarm(page, farm)
  await context.setOffline(true)
  await tour.tapButtons(/^Wheat into/, 'Void')
  await tour.fillFields({ Reason: 'Wrong bin' })
  await tour.tapButtons('Void this load', /waiting to sync/)
  await farm.owner.api.post(`/truckloads/${load.id}/correct`, { id: randomUUID(), bushels: 1010 })
  await context.setOffline(false)
  await tour.dismissFailureToast()
  await tour.captureScreen('16-corrected-first', 'That load:')
})

test('a correction to a time before the amount was set', async ({ page, tour }) => {
  const farm = await createFarm()
  const bin = await addBin(farm)
  await setStock(farm.owner, bin, { expectedCurrentBu: 0, currentBu: 5000 })
  await logLoad(farm.owner, bin, { bushels: 1000 })
  await openFarm(page, farm)
  await tour.tapButtons(/^Wheat into/, 'Correct', /^When/)
  await page.locator('input[type=datetime-local]').fill('2026-09-01T08:00')
  await tour.tapButtons('Done')
  await tour.captureScreen('17-earlier-time', 'Yes, only log it')
  await tour.tapButtons('Yes, only log it')
  await tour.captureScreen('18-counted-correction', 'Change whether it was counted')
})

test('loads that are sent after the subscription ended', async ({ page, context, tour }) => {
  const farm = await createFarm()
  await addBin(farm, { currentBu: 4000 })
  await openFarm(page, farm)
  await context.setOffline(true)
  for (const ticketNo of ['20417', '20418']) {
    await tour.tapButtons('New load')
    await tour.fillFields({ Bushels: '905', Moisture: '14.2', 'Ticket number': ticketNo })
    await tour.tapButtons('Save load')
  }
  await tour.tapButtons(/waiting to sync/)
  await expireSubscription(farm.owner)
  await context.setOffline(false)
  await getButton(page, 'Retry all').waitFor()
  await tour.dismissFailureToast()
  await tour.captureScreen('19-retry-all', 'Retry all')
})
