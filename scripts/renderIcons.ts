// Renders the PNG files in assets/ from the SVG files in assets/source/.
import { chromium } from '@playwright/test'
import { readFileSync } from 'node:fs'

import playwrightConfig from '../playwright.config'

const IMAGE_SIZE = 1024
// Android masks an adaptive icon to a circle as small as 66/108 of the image.
const ADAPTIVE_HEIGHT_PERCENT = 46
// Android 12 masks the splash icon to a circle.
const SPLASH_HEIGHT_PERCENT = 74

function createLayer(sourceName: string, heightPercent = 100): string {
  const svg = readFileSync(`assets/source/${sourceName}.svg`, 'base64')
  return `url(data:image/svg+xml;base64,${svg}) center / auto ${heightPercent}% no-repeat`
}

const LAYERS_BY_IMAGE_NAME = {
  icon: [createLayer('bin', 68), createLayer('background')],
  'adaptive-foreground': [createLayer('bin', ADAPTIVE_HEIGHT_PERCENT)],
  'adaptive-background': [createLayer('background')],
  'adaptive-monochrome': [createLayer('bin-monochrome', ADAPTIVE_HEIGHT_PERCENT)],
  splash: [createLayer('bin', SPLASH_HEIGHT_PERCENT)],
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions)
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } })
  for (const [imageName, layers] of Object.entries(LAYERS_BY_IMAGE_NAME)) {
    await page.setContent(`<div style="position: fixed; inset: 0; background: ${layers.join()}">`)
    await page.screenshot({ path: `assets/${imageName}.png`, omitBackground: true })
  }
  await browser.close()
}

void renderIcons()
