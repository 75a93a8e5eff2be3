import type { Page } from '@playwright/test'

import type { Point } from './format'

const MARKER_STYLE = `
  content: '';
  position: fixed;
  z-index: 99999;
  width: 40px;
  height: 40px;
  border: 3px solid white;
  border-radius: 50%;
  background: rgb(29 78 216 / 30%);
  box-shadow: 0 0 0 3px rgb(29 78 216);
  translate: -50% -50%;
  pointer-events: none;`

/** Draws the marker at `point`, or removes it when `point` is null. */
export async function setTouchMarker(page: Page, point: Point | null, scale = 1): Promise<void> {
  const style = point && `${MARKER_STYLE} left: ${point.x}px; top: ${point.y}px; scale: ${scale}`
  await page.evaluate((declarations) => {
    const styleSheet = new CSSStyleSheet()
    styleSheet.replaceSync(`html::after { ${declarations} }`)
    document.adoptedStyleSheets = [styleSheet]
  }, style ?? '')
}
