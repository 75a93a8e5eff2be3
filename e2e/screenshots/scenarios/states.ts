import { expect } from '@playwright/test'

import { addBin, createAccount, createFarm, inviteMember } from '../../support/api'
import { getByRole, launchApp, openApp, openFarm } from '../../support/app'
import { API_URL } from '../../support/settings'
import { test } from '../tour'

const LONG_NAME = 'Wojciechowski Brothers Grain and Cattle Company, North Field'
const VIDEO_URL_PATTERN = /\.mp4/

test('loading and server errors', async ({ page, tour }) => {
  const farm = await createFarm()
  const heldRequest = new Promise((resolve) => page.route(`${API_URL}/farms`, resolve))
  await openApp(page, farm.owner)
  const route = await heldRequest
  await getByRole(page, 'progressbar', 'Loading').waitFor()
  await tour.captureFrame('01-skeleton')
  const json = { reason: 'databaseUnavailable', message: 'The database is unreachable' }
  await page.route(`${API_URL}/farms`, (nextRoute) => nextRoute.fulfill({ status: 503, json }))
  await route.fulfill({ status: 503, json })
  await tour.captureScreen('02-server-error', 'Retry')
})

test('tutorials', async ({ page, context, tour }) => {
  await openApp(page, await createAccount())
  await getByRole(page, 'tab', 'Tutorials').tap()
  await tour.captureScreen('03-tutorials', 'Short videos')
  await context.setOffline(true)
  await tour.tapButtons(/first farm/i)
  await tour.captureScreen('04-video-offline', 'Videos need a connection')
})

test('a bin that is deleted while it is open', async ({ page, tour }) => {
  const farm = await createFarm()
  const bin = await addBin(farm)
  await openFarm(page, farm)
  await tour.openBin('Bin 1, empty')
  await tour.tapButtons('Edit bin setup')
  await farm.owner.api.delete(`/layout-elements/${bin.layoutElementId}`)
  await tour.captureScreen('05-deleted-bin', 'This bin was deleted')
})

test('long names, large figures and 40 bins', async ({ page, tour }) => {
  const owner = await createAccount({ displayName: LONG_NAME, isSubscribed: true })
  const farm = await createFarm({ owner, name: LONG_NAME })
  for (let index = 0; index < 39; index++) await addBin(farm, { currentBu: index * 250 })
  const bin = await addBin(farm, { capacityBu: 2_500_000, currentBu: 1_234_567.8 })
  await owner.api.patch(`/bins/${bin.id}`, { name: LONG_NAME })
  await openApp(page, owner)
  await tour.captureScreen('06-long-farm-card', '40 bins')
  await tour.tapButtons(/40 bins/)
  await tour.captureScreen('07-long-home', 'Synced just now')
  await tour.tapButtons('Layout')
  await tour.captureScreen('08-forty-bins', 'Saves as you drop')
  await tour.openBin(/^Wojciechowski/)
  await tour.captureScreen('09-long-bin', 'Room left')
  await tour.tapButtons('Load in')
  await tour.fillFields({ Bushels: '1,234,567.8' })
  await tour.captureScreen('10-long-load', 'will hold')
  await tour.discardForm()
  await tour.tapButtons('Close bin', 'Back', 'Truckloads')
  await tour.captureScreen('11-long-log', 'All dates')
  await tour.tapButtons('Back', 'Calculator')
  await tour.captureScreen('12-long-calculator', 'of 2,500,000')
})

test('tutorials that cannot be fetched', async ({ page, tour }) => {
  await page.route(`${API_URL}/tutorials`, (route) => route.abort())
  await openApp(page, await createAccount())
  await getByRole(page, 'tab', 'Tutorials').tap()
  await tour.captureScreen('13-no-tutorials', 'Videos need a connection')
  await page.unroute(`${API_URL}/tutorials`)
  await page.route(VIDEO_URL_PATTERN, (route) => route.fulfill({ status: 404 }))
  await tour.tapButtons('Retry', 'Start watching')
  await tour.captureScreen('14-video-failed', "couldn't be played")
  await page.unroute(VIDEO_URL_PATTERN)
  await tour.tapButtons('Retry')
  const video = page.locator('video')
  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(1)
  await video.evaluate((element) => element.pause())
  await tour.captureFrame('15-video')
})

test('a farm that has not been downloaded', async ({ page, tour }) => {
  const guest = await createAccount()
  const invitation = await inviteMember(await createFarm(), guest.email, 'editor')
  await page.route(`${API_URL}/farms/*/snapshot`, (route) => route.abort())
  await openApp(page, guest)
  await launchApp(page, `/invitations/${invitation.id}`)
  await getByRole(page, 'heading', /invited you/).waitFor()
  await tour.tapButtons('Accept')
  await tour.captureScreen('16-farm-not-downloaded', "isn't on this phone yet")
})

test('many bins above dry', async ({ page, tour }) => {
  const farm = await createFarm()
  for (let index = 0; index < 5; index++) await addBin(farm, { currentBu: 4000, moisturePct: 16 })
  await openFarm(page, farm)
  await tour.captureScreen('17-above-dry', 'Bin 3 is above dry')
})
