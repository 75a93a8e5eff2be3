import { defineConfig } from '@playwright/test'

import mainConfig from '../../playwright.config'

/** The configuration of a tool in e2e/<name>/ that drives the app through its scenarios/. */
export function createToolConfig(name, { use = {}, ...overrides }) {
  return defineConfig({
    ...mainConfig,
    testDir: 'scenarios',
    testMatch: '*.ts',
    outputDir: `../../test-results/${name}`,
    timeout: 300_000,
    use: { ...mainConfig.use, reducedMotion: 'no-preference', ...use },
    webServer: [mainConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
    ...overrides,
  })
}
