import { expect } from '@playwright/test'

import { signInAccount } from './api'
import { openFarm } from './app'

export async function openDemoFarmAs(page, role) {
  let account
  // Each code replaces the last, so a parallel sign-in to the same account can fail this one.
  await expect(async () => (account = await signInAccount(`${role}@example.com`))).toPass()
  await openFarm(page, { name: 'North Place' }, account)
}
