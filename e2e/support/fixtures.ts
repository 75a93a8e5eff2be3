import { test as baseTest } from '@playwright/test'

export const test = baseTest.extend({
  /** A second phone. It is closed after a failure too, so it cannot poll during later tests. */
  ownerPage: async ({ browser }, provideFixture) => {
    const page = await browser.newPage()
    await provideFixture(page)
    await page.close()
  },
})
