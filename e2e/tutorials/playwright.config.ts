import { defineConfig } from '@playwright/test'

import mainConfig from '../../playwright.config'
import { PIXEL_RATIO, VIEWPORT } from './recorder/format'

export default defineConfig({
  ...mainConfig,
  testDir: 'scenarios',
  testMatch: '*.ts',
  outputDir: '../../test-results/tutorials',
  timeout: 300_000,
  use: { ...mainConfig.use, viewport: VIEWPORT, deviceScaleFactor: PIXEL_RATIO },
  webServer: [mainConfig.webServer ?? []].flat().map((server) => ({
    ...server,
    cwd: '../..',
    // A recording needs the current build and an unchanged demo farm.
    reuseExistingServer: false,
  })),
})
