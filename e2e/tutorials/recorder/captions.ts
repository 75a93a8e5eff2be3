import type { Page } from '@playwright/test'
import { readFileSync } from 'node:fs'

import { Colors } from '@/constants/colors'

import { CAPTION_HEIGHT, type Caption, type Frame } from './format'

const FONT_PATH = require.resolve('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf')

const CAPTION_PAGE = `
  <meta name="viewport" content="width=device-width">
  <style>
    @font-face {
      font-family: Poppins;
      src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')});
    }
    p {
      position: fixed;
      inset: 0;
      height: ${CAPTION_HEIGHT}px;
      margin: 0;
      padding: 0 16px;
      align-content: center;
      background: ${Colors.lime};
      color: ${Colors.primaryDeepest};
      font: 19px/25px Poppins;
      text-align: center;
      text-wrap: balance;
    }
  </style>
  <p></p>`

/** Draws each caption as a band, which goes above the app so that it covers no control. */
export async function renderCaptions(page: Page, captions: Caption[]): Promise<Frame[]> {
  await page.setContent(CAPTION_PAGE)
  const band = page.locator('p')
  const frames: Frame[] = []
  for (const { text, seconds } of captions) {
    await band.evaluate((element, content) => element.replaceChildren(content), text)
    frames.push({ image: await band.screenshot({ type: 'jpeg', quality: 95 }), seconds })
  }
  return frames
}
