import type { CDPSession, Locator, Page } from '@playwright/test'
import type { Buffer } from 'node:buffer'

import {
  FRAME_SECONDS,
  THUMBNAIL_HEIGHT,
  VIEWPORT,
  type Caption,
  type Frame,
  type Point,
} from './format'
import { setTouchMarker } from './touchMarker'
import { getCenter } from '../../support/touch'

const READING_SECONDS_PER_CHARACTER = 0.05
const MARKER_SECONDS = 0.48
const KEYSTROKE_SECONDS = 0.12
const RESULT_SECONDS = 0.56
const LONG_PRESS_SECONDS = 0.8
const MAX_ANIMATION_FRAME_COUNT = 12
const FINAL_SECONDS = 1.6
// The first step is long enough that the app does not detect a long press.
const DRAG_STEPS = [0.16, 0.27, 0.39, 0.5, 0.61, 0.72, 0.81, 0.89, 0.95, 0.99, 1]

/**
 * Drives the app and collects a screenshot per frame. A frame's duration is assigned, not
 * measured, so the pace of a video does not depend on the speed of the machine.
 */
export class Recorder {
  readonly frames: Frame[] = []
  readonly captions: Caption[] = []
  thumbnail: Buffer | null = null

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  /** Shows `text` until the next caption, after a pause for reading it. */
  async showCaption(text: string): Promise<void> {
    this.captions.push({ text, seconds: 0 })
    await this.captureResult(text.length * READING_SECONDS_PER_CHARACTER)
  }

  async tapControl(locator: Locator): Promise<void> {
    const { x, y } = await this.markControl(locator)
    await setTouchMarker(this.page, null)
    await this.page.touchscreen.tap(x, y)
    await this.captureResult(RESULT_SECONDS)
  }

  async typeText(field: Locator, text: string): Promise<void> {
    await this.markControl(field)
    await setTouchMarker(this.page, null)
    await field.clear()
    for (const character of text) {
      await this.page.keyboard.type(character)
      await this.captureFrame(KEYSTROKE_SECONDS)
    }
    await this.captureResult(RESULT_SECONDS)
  }

  async longPressControl(locator: Locator): Promise<void> {
    await this.dispatchTouch('touchStart', [await this.markControl(locator)])
    await this.captureResult(LONG_PRESS_SECONDS)
    await this.releaseTouch()
  }

  async dragControl(locator: Locator, destination: Point): Promise<void> {
    const start = await this.markControl(locator)
    await this.dispatchTouch('touchStart', [start])
    for (const progress of DRAG_STEPS) {
      const point = {
        x: start.x + (destination.x - start.x) * progress,
        y: start.y + (destination.y - start.y) * progress,
      }
      await this.dispatchTouch('touchMove', [point])
      await setTouchMarker(this.page, point)
      await this.captureFrame(2 * FRAME_SECONDS)
    }
    await this.releaseTouch()
  }

  async scrollToElement(locator: Locator): Promise<void> {
    await locator.evaluate((element) =>
      element.scrollIntoView({ behavior: 'smooth', block: 'center' }),
    )
    await this.captureResult(RESULT_SECONDS)
  }

  async captureEnding(): Promise<void> {
    await this.captureResult(FINAL_SECONDS)
  }

  /** Takes the thumbnail from the screen, centered `offsetY` below the center of `locator`. */
  async captureThumbnail(locator: Locator, offsetY = 0): Promise<void> {
    const top = (await getCenter(locator)).y + offsetY - THUMBNAIL_HEIGHT / 2
    const y = Math.max(0, Math.min(top, VIEWPORT.height - THUMBNAIL_HEIGHT))
    const clip = { x: 0, y, width: VIEWPORT.width, height: THUMBNAIL_HEIGHT }
    this.thumbnail = await this.page.screenshot({ type: 'jpeg', quality: 75, clip })
  }

  private async markControl(locator: Locator): Promise<Point> {
    await locator.scrollIntoViewIfNeeded()
    const point = await getCenter(locator)
    for (const scale of [1.9, 1.4, 1.1, 1]) {
      await setTouchMarker(this.page, point, scale)
      await this.captureFrame(scale === 1 ? MARKER_SECONDS : FRAME_SECONDS)
    }
    return point
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Point[],
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints })
  }

  private async releaseTouch(): Promise<void> {
    await this.dispatchTouch('touchEnd', [])
    await setTouchMarker(this.page, null)
    await this.captureResult(RESULT_SECONDS)
  }

  /** Captures frames until the screen stops changing, then holds the last one for `seconds`. */
  private async captureResult(seconds: number): Promise<void> {
    let image = await this.captureFrame()
    for (let frameCount = 1; frameCount < MAX_ANIMATION_FRAME_COUNT; frameCount++) {
      const previousImage = image
      image = await this.captureFrame()
      if (image.equals(previousImage)) break
    }
    this.appendFrame({ image, seconds })
    // The app's timers, such as a toast's, follow the video's time.
    await this.page.clock.fastForward(Math.round(seconds * 1000))
  }

  private async captureFrame(seconds = FRAME_SECONDS): Promise<Buffer> {
    const image = await this.page.screenshot({ type: 'jpeg', quality: 95 })
    this.appendFrame({ image, seconds })
    return image
  }

  private appendFrame(frame: Frame): void {
    const caption = this.captions.at(-1)
    if (!caption) throw new Error('showCaption must precede the first recorded action')
    caption.seconds += frame.seconds
    this.frames.push(frame)
  }
}
