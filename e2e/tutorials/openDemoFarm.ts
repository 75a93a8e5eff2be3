import type { Page } from '@playwright/test'

import { signInAccount } from '../support/api'
import { openFarm } from '../support/app'

export async function openDemoFarm(page: Page): Promise<void> {
  await openFarm(page, { name: 'North Place' }, await signInAccount('owner@example.com'))
}
