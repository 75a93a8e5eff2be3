import { defineConfig } from '@playwright/test'
import which from 'which'

import { API_PORT, API_URL, APP_PORT, APP_URL, DATABASE_URL } from './e2e/support/settings'

// Off by default, so a run never tests an old build or a used database.
const reuseExistingServer = Boolean(process.env.E2E_REUSE_SERVERS)

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  // Longer than two polls of the open farm.
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Regina',
    // Playwright retries a tap on a moving control by scrolling to it, which displaces the screen.
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: [
    {
      command: 'poetry -C server run python -m dev.database --reset && npm run dev:server',
      url: `${API_URL}/health`,
      env: { DATABASE_URL, HOST: '127.0.0.1', PORT: API_PORT, PUBLIC_URL: API_URL },
      reuseExistingServer,
      timeout: 180_000,
    },
    {
      command: `expo export --platform web dev && serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${APP_PORT} dev/dist`,
      url: APP_URL,
      env: { EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
      reuseExistingServer,
      timeout: 600_000,
    },
  ],
})
