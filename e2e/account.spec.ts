import { expect, test } from '@playwright/test'

import { addBin, addMember, createFarm, logLoad } from './support/api'
import { getButton, getByRole, getField, getText, openApp, openFarm } from './support/app'
import { readStoredText } from './support/members'

async function deleteAccount(page, account) {
  await openApp(page, account)
  await getByRole(page, 'tab', 'Account').tap()
  await getButton(page, 'Delete account').tap()
  await getButton(page, 'Delete my account').tap()
  await getButton(page, 'Delete forever').tap()
  await expect(getField(page, 'Email address')).toBeVisible()
}

test('deleting an account revokes its token and erases it from the phone', async ({ page }) => {
  const { owner } = await createFarm()

  await deleteAccount(page, owner)

  await expect(owner.api.get('/me')).rejects.toMatchObject({ status: 401 })
  await expect.poll(() => readStoredText(page)).not.toContain(owner.user.id)
})

test("a deleted account's farms are gone for their members", async ({ page }) => {
  const farm = await createFarm()
  const member = await addMember(farm, 'editor')

  await deleteAccount(page, farm.owner)
  await openApp(page, member)

  await expect(getText(page, 'Create your first farm')).toBeVisible()
})

test("a deleted account's loads stay on other farms", async ({ page }) => {
  const farm = await createFarm()
  const member = await addMember(farm, 'editor')
  await logLoad(member, await addBin(farm), { bushels: 900 })

  await deleteAccount(page, member)
  await openFarm(page, farm)

  await expect(getText(page, /Former member/)).toBeVisible()
})
