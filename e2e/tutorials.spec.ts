import { expect, test } from '@playwright/test'

import { createAccount } from './support/api'
import { blockApi, getButton, getByRole, getText, openApp } from './support/app'

function getTutorialRows(page) {
  return page.getByRole('button', { name: /\d+ seconds$/ })
}

test.beforeEach(async ({ page }) => {
  await openApp(page, await createAccount())
  await page.waitForFunction(() => localStorage.getItem('binstead/v1/tutorials'))
})

test(
  'in airplane mode the list shows and play asks for a connection',
  { tag: '@acceptance' },
  async ({ page, context }) => {
    await context.setOffline(true)

    await getByRole(page, 'tab', 'Tutorials').tap()
    await expect(getTutorialRows(page)).toHaveCount(6)
    await getTutorialRows(page).first().tap()

    await expect(getText(page, 'Videos need a connection')).toBeVisible()
  },
)

test('the list shows after a restart with no connection', async ({ page }) => {
  await blockApi(page)
  await page.reload()

  await getByRole(page, 'tab', 'Tutorials').tap()

  await expect(getTutorialRows(page)).toHaveCount(6)
})

test('a video plays from an empty state', async ({ page }) => {
  await getButton(page, 'Watch how').tap()

  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0)
})
