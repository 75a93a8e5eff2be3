import { expect, test, type Page } from '@playwright/test'
import { copyFileSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { renderCaptions } from './captions'
import { encodeVideo } from './encodeVideo'
import { Recorder } from './Recorder'

const TUTORIALS_DIRECTORY = path.resolve('server/binstead/tutorials')
const CATALOG_PATH = path.join(TUTORIALS_DIRECTORY, 'catalog.json')
const MIN_DURATION_SECONDS = 20
const MAX_DURATION_SECONDS = 45
const MAX_VIDEO_BYTES = 1_000_000

function updateCatalog(tutorialId: string, durationSec: number): void {
  const entries: { id: string }[] = JSON.parse(readFileSync(CATALOG_PATH, 'utf8'))
  const entry = entries.find(({ id }) => id === tutorialId)
  if (!entry) throw new Error(`catalog.json has no entry with the id ${tutorialId}`)
  Object.assign(entry, { durationSec })
  writeFileSync(CATALOG_PATH, `${JSON.stringify(entries, null, 2)}\n`)
}

/** Declares a test that replaces the video, thumbnail and duration of `tutorialId`. */
export function recordTutorial(
  tutorialId: string,
  runScenario: (page: Page, recorder: Recorder) => Promise<void>,
): void {
  test(tutorialId, async ({ page, context }, testInfo) => {
    await page.clock.install()
    const recorder = new Recorder(page, await context.newCDPSession(page))

    await runScenario(page, recorder)
    await recorder.captureEnding()

    const { captions, frames, thumbnail } = recorder
    if (!thumbnail) throw new Error(`The ${tutorialId} scenario did not call captureThumbnail`)
    const captionFrames = await renderCaptions(await context.newPage(), captions)
    const videoPath = await encodeVideo(testInfo.outputPath(), captionFrames, frames)
    const durationSec = Math.round(frames.reduce((sum, frame) => sum + frame.seconds, 0))
    expect(durationSec).toBeGreaterThanOrEqual(MIN_DURATION_SECONDS)
    expect(durationSec).toBeLessThanOrEqual(MAX_DURATION_SECONDS)
    expect(statSync(videoPath).size).toBeLessThan(MAX_VIDEO_BYTES)

    const mediaPath = path.join(TUTORIALS_DIRECTORY, 'media', tutorialId)
    copyFileSync(videoPath, `${mediaPath}.mp4`)
    writeFileSync(`${mediaPath}.jpg`, thumbnail)
    updateCatalog(tutorialId, durationSec)
  })
}
