import { addBin, addMember, createFarm, logLoad } from '../../support/api'
import { getByRole, getText, openFarm } from '../../support/app'
import { openDemoFarmAs } from '../../support/demoFarm'
import { getRow, saveNewLoad } from '../../support/farmScreens'
import { dragFinger, getCenter, offsetPoint } from '../../support/touch'
import { test } from '../tour'

test('the load form and its blocks', async ({ page, tour }) => {
  await openDemoFarmAs(page, 'owner')
  await tour.openBin(/^Bin 3,/)
  await tour.tapButtons('Load in')
  await getByRole(page, 'radio', 'Scale weight').tap()
  await tour.fillFields({ Tare: '28,400', 'Ticket number': '20418', Gross: '84,260' })
  await tour.captureScreen('01-scale-load', 'Scale weight')
  await getByRole(page, 'radio', 'Bushels').tap()
  await tour.fillFields({ Bushels: '2176' })
  await tour.captureScreen('02-over-capacity', 'Fix capacity')
  await tour.tapButtons('Put the rest in another bin')
  await tour.captureScreen('03-bin-menu', 'Where does')
  await tour.tapButtons(/^Bin 5/)
  await tour.captureScreen('04-split', 'Undo the split')
  await tour.tapButtons('Undo the split', 'Grain: Wheat', 'Corn')
  await tour.captureScreen('05-grain-mismatch', 'Fix bin amount')
  await tour.tapButtons('Back')
  await tour.captureScreen('06-discard', 'Keep editing')
  await tour.tapButtons('Discard', 'More bin actions', /^Move grain/, /^Move it to/, /^Bin 5/)
  await tour.fillFields({ 'Bushels to move': '1000', 'Dried to': '14' })
  await tour.captureScreen('07-move', 'of shrink')
})

test('the log', async ({ page, tour }) => {
  await openDemoFarmAs(page, 'editor')
  await tour.tapButtons('Truckloads')
  await tour.captureScreen('08-log', 'All dates')
  const rowCenter = await getCenter(getRow(page, /^Canola out of/).first())
  await dragFinger(page, rowCenter, offsetPoint(rowCenter, -110, 0))
  await tour.captureFrame('09-swipe')
  await tour.tapButtons(/^Wheat into/)
  await tour.captureScreen('10-load', 'Logged by')
  await tour.tapButtons('Correct')
  await tour.captureScreen('11-correct', 'Save correction')
  await tour.tapButtons('Back', /^Wheat into/, 'Void')
  await tour.captureScreen('12-void', 'Void this load')
})

test('offline, pending and failed', async ({ page, context, tour }) => {
  const farm = await createFarm()
  const bin = await addBin(farm, { currentBu: 8800 })
  await openFarm(page, farm)
  await context.setOffline(true)
  await saveNewLoad(page, '1010')
  await tour.captureScreen('13-home-offline', '1 load waiting')
  await tour.tapButtons(/waiting to sync/)
  await tour.captureScreen('14-waiting', 'Sync now')
  await logLoad(farm.owner, bin, { bushels: 905, ticketNo: '20417' })
  await context.setOffline(false)
  await tour.captureScreen('15-failed', 'Discard')
  await tour.dismissFailureToast()
  await context.setOffline(true)
  await tour.tapButtons('Back', 'Truckloads', /#20417/, 'Void')
  await tour.fillFields({ Reason: 'Logged twice' })
  await tour.tapButtons('Void this load')
  await tour.captureScreen('16-log-offline', 'All dates')
})

test('late tickets and back-dated loads', async ({ page, tour }) => {
  const farm = await createFarm()
  await logLoad(farm.owner, await addBin(farm, { currentBu: 1000 }), {
    direction: 'out',
    bushels: 1000,
  })
  await openFarm(page, farm)
  await tour.tapButtons(/^Wheat out of/, 'Correct')
  await tour.fillFields({ Bushels: '1012' })
  await tour.captureScreen('17-blocked-correction', 'log it again')
  await tour.tapButtons('Void it and log it again', 'Void it')
  await tour.captureScreen('18-too-little-stock', 'Fix bin amount')
  await tour.tapButtons(
    'This load emptied the bin',
    'Set the amount',
    'Change whether it was counted',
  )
  await tour.captureScreen('19-already-counted', 'No, count it now')
})

test('the optional fields and the fixes of a bin', async ({ page, tour }) => {
  const farm = await createFarm()
  await addBin(farm, { currentBu: 9500, grainType: 'soybeans' })
  await addBin(farm, { currentBu: 2000, grainType: 'canola', moisturePct: 8 })
  await openFarm(page, farm, await addMember(farm, 'editor'))
  await tour.tapButtons('New load', 'Save load')
  await tour.captureScreen('20-form-errors', 'Which bin?')
  await tour.tapButtons(/^Which bin/, /^Bin 1/)
  await getByRole(page, 'radio', 'Scale weight').tap()
  await tour.tapButtons('Use net weight', 'Use kg', 'Add the field', 'Add a note')
  await tour.fillFields({ 'Net weight': '12,500', 'From (field)': 'NW 14', Note: 'Green patches' })
  await tour.captureScreen('21-optional-fields', /^Note$/)
  await tour.fillFields({ 'Net weight': '25,000' })
  await tour.tapButtons('Fix bin amount')
  await tour.captureScreen('22-fix-amount', 'Count all loads')
  await tour.tapButtons('Back', 'Fix capacity')
  await tour.fillFields({ "Maker's rated capacity": '9000' })
  await tour.captureScreen('23-fix-capacity', 'Makers count')
  await tour.fillFields({ "Maker's rated capacity": '11,000' })
  await tour.tapButtons('Save bin', 'Save load')
  await getText(page, 'Load saved').waitFor()
  await tour.captureFrame('24-saved')
  await tour.openBin(/^Bin 1,/)
  await tour.tapButtons('More bin actions', /^Move grain/)
  await tour.captureScreen('25-no-destination', 'No bin can take it')
})

test('filters, and loads that cannot be corrected', async ({ page, context, tour }) => {
  const farm = await createFarm()
  const source = await addBin(farm, { currentBu: 1000 })
  await addBin(farm)
  await openFarm(page, farm)
  await tour.openBin(/^Bin 1,/)
  await tour.tapButtons('More bin actions', /^Move grain/, /^Move it to/, /^Bin 2/)
  await tour.tapButtons(/^Move all/, 'Save move', 'Close bin', 'Truckloads', /moved/i)
  await tour.captureScreen('26-move', 'Logged by')
  await tour.tapButtons('Void')
  await tour.fillFields({ Reason: 'Never hauled' })
  await tour.tapButtons('Void this move', /moved/i)
  await tour.captureScreen('27-voided', 'Logged by')
  await tour.tapButtons('Back', /^Dates:/)
  await tour.captureScreen('28-date-menu', 'Choose the last day')
  await tour.tapButtons('Last 7 days', /^Bin:/, 'Bin 2', /^Direction:/, 'Loads out')
  await tour.captureScreen('29-no-match', 'No loads match')
  await logLoad(farm.owner, source, {
    direction: 'out',
    bushels: 1000,
    counterparty: 'Town elevator',
  })
  await farm.owner.api.delete(`/layout-elements/${source.layoutElementId}`)
  await tour.tapButtons('Clear filters', /^Wheat out of/)
  await tour.captureScreen('30-deleted-bin', 'Bin 1 was deleted')
  await context.setOffline(true)
  await tour.tapButtons('Back', /^Dates:/, 'Today')
  await tour.captureScreen('31-older-loads-offline', 'Older loads need a connection')
})
