import { expect, test } from '@playwright/test'

import { createAccount, createEmail } from './support/api'
import { blockApi, getButton, getField, getText, launchApp, signInWithCode } from './support/app'

test.beforeEach(({ page }) => launchApp(page))

test('a new user gives a name and reaches an empty farm list', async ({ page }) => {
  await signInWithCode(page, createEmail())

  await getField(page, 'Your name').fill('Sam')
  await getButton(page, 'Continue').tap()

  await expect(getText(page, 'Create your first farm')).toBeVisible()
})

test('a user stays signed in after a restart', async ({ page }) => {
  const account = await createAccount()
  await signInWithCode(page, account.email)
  await expect(getText(page, 'Your farms')).toBeVisible()

  await page.reload()

  await expect(getText(page, 'Your farms')).toBeVisible()
})

test('an unreachable server reads as no connection', async ({ page }) => {
  await blockApi(page)

  await getField(page, 'Email address').fill(createEmail())
  await getButton(page, 'Email me a code').tap()

  await expect(getText(page, 'No connection')).toBeVisible()
})
