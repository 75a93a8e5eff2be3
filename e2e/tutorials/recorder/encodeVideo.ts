import { execFile } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'

import { FRAME_RATE, type Frame } from './format'

const FILTER_GRAPH = [
  `[0]fps=${FRAME_RATE}[captions]`,
  `[1]fps=${FRAME_RATE}[app]`,
  '[captions][app]vstack,scale=out_range=tv:out_color_matrix=bt709,format=yuv420p',
].join(';')

const OUTPUT_OPTIONS = [
  ['-c:v', 'libx264', '-preset', 'fast', '-crf', '26', '-level', '4.0'],
  ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
  ['-movflags', '+faststart'],
].flat()

/** Writes the images of a track and ffmpeg's concat list, and returns its input options. */
function writeTrack(directory: string, trackName: string, frames: Frame[]): string[] {
  const entries = frames.map(({ image, seconds }, index) => {
    const fileName = `${trackName}-${index}.jpg`
    writeFileSync(path.join(directory, fileName), image)
    return `file ${fileName}\nduration ${seconds}\n`
  })
  const listPath = path.join(directory, `${trackName}.txt`)
  // ffmpeg ignores the duration of the last entry, so that entry is repeated.
  writeFileSync(listPath, [...entries, entries.at(-1)].join(''))
  return ['-f', 'concat', '-i', listPath]
}

/** Encodes the two tracks as one H.264 video in `directory`, and returns its path. */
export async function encodeVideo(
  directory: string,
  captionFrames: Frame[],
  appFrames: Frame[],
): Promise<string> {
  const videoPath = path.join(directory, 'video.mp4')
  await promisify(execFile)('ffmpeg', [
    ...writeTrack(directory, 'captions', captionFrames),
    ...writeTrack(directory, 'app', appFrames),
    ...['-loglevel', 'error', '-filter_complex', FILTER_GRAPH],
    ...OUTPUT_OPTIONS,
    videoPath,
  ])
  return videoPath
}
