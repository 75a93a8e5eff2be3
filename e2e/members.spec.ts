import { expect, test } from '@playwright/test'

import { addBin, addMember, createFarm, fetchSnapshot } from './support/api'
import { getButton, getText, openFarm } from './support/app'
import { openMembers, readStoredText } from './support/members'

test("a role change reaches the member's open app", async ({ page, browser }) => {
  const farm = await createFarm()
  await addBin(farm)
  await openFarm(page, farm, await addMember(farm, 'editor'))
  await expect(getButton(page, 'New load')).toBeVisible()
  const ownerPage = await browser.newPage()
  await openMembers(ownerPage, farm)

  await getButton(ownerPage, /^Manage Dana/).tap()
  await getButton(ownerPage, /^Viewer/).tap()

  await expect(getButton(ownerPage, /^Manage Dana, viewer/)).toBeVisible()
  await expect(getButton(page, 'New load')).toBeHidden()
  await ownerPage.close()
})

test("a removal reaches the member's open app and erases its cache", async ({ page, browser }) => {
  const farm = await createFarm()
  await openFarm(page, farm, await addMember(farm, 'editor'))
  expect(await readStoredText(page)).toContain(farm.name)
  const ownerPage = await browser.newPage()
  await openMembers(ownerPage, farm)

  await getButton(ownerPage, /^Manage Dana/).tap()
  await getButton(ownerPage, 'Remove from farm').tap()
  await getButton(ownerPage, 'Remove').tap()

  await expect(getText(ownerPage, '1 member')).toBeVisible()
  await expect(getText(page, 'This farm is gone')).toBeVisible()
  await expect.poll(() => readStoredText(page)).not.toContain(farm.name)
  await ownerPage.close()
})

test('a member leaves a farm', async ({ page }) => {
  const farm = await createFarm()
  await openMembers(page, farm, await addMember(farm, 'viewer'))

  await getButton(page, 'Leave farm').tap()
  await getButton(page, 'Leave').tap()

  await expect(getText(page, 'Create your first farm')).toBeVisible()
  expect((await fetchSnapshot(farm)).members).toMatchObject([{ role: 'owner' }])
})
