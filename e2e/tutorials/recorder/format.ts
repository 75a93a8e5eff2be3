import type { Buffer } from 'node:buffer'
export const VIEWPORT = { width: 392, height: 736 }
export const CAPTION_HEIGHT = 80
export const THUMBNAIL_HEIGHT = 262
export const PIXEL_RATIO = 2
export const FRAME_RATE = 25
export const FRAME_SECONDS = 1 / FRAME_RATE

/** A JPEG image and the time that it stays on screen. */
export type Frame = { image: Buffer; seconds: number }
export type Caption = { text: string; seconds: number }
export type Point = { x: number; y: number }
