import { expect } from '@playwright/test'

import { addMember, createFarm, createFarmWithBin, fetchSnapshot } from './support/api'
import { getButton, getText, openFarm } from './support/app'
import { test } from './support/fixtures'
import { openMembers, readStoredText } from './support/members'

test("a role change reaches the member's open app", async ({ page, ownerPage }) => {
  const farm = await createFarmWithBin()
  await openFarm(page, farm, await addMember(farm, 'editor'))
  await expect(getButton(page, 'New load')).toBeVisible()
  await openMembers(ownerPage, farm)

  await getButton(ownerPage, /^Manage Dana/).tap()
  await getButton(ownerPage, /^Viewer/).tap()

  await expect(getButton(ownerPage, /^Manage Dana, viewer/)).toBeVisible()
  await expect(getButton(page, 'New load')).toBeHidden()
})

test("a removal reaches the member's open app and erases its cache", async ({
  page,
  ownerPage,
}) => {
  const farm = await createFarm()
  await openFarm(page, farm, await addMember(farm, 'editor'))
  expect(await readStoredText(page)).toContain(farm.name)
  await openMembers(ownerPage, farm)

  await getButton(ownerPage, /^Manage Dana/).tap()
  await getButton(ownerPage, 'Remove from farm').tap()
  await getButton(ownerPage, 'Remove').tap()

  await expect(getText(ownerPage, '1 member')).toBeVisible()
  await expect(getText(page, 'This farm is gone')).toBeVisible()
  await expect.poll(() => readStoredText(page)).not.toContain(farm.name)
})

test('a member leaves a farm', async ({ page }) => {
  const farm = await createFarm()
  await openMembers(page, farm, await addMember(farm, 'viewer'))

  await getButton(page, 'Leave farm').tap()
  await getButton(page, 'Leave').tap()

  await expect(getText(page, 'Create your first farm')).toBeVisible()
  expect((await fetchSnapshot(farm)).members).toMatchObject([{ role: 'owner' }])
})
