import { expect } from '@playwright/test'

// Real touch events, sent through the Chrome DevTools Protocol.

const MOVE_STEP_COUNT = 20
const REST_SECONDS = 0.1

export function offsetPoint({ x, y }, offsetX, offsetY) {
  return { x: x + offsetX, y: y + offsetY }
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

/** Puts one finger on each point, and returns the functions that move and lift them. */
async function startTouch(page, ...startPoints) {
  const session = await page.context().newCDPSession(page)
  const dispatchTouch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    })
  await dispatchTouch('touchStart', startPoints)

  return {
    async moveTo(...endPoints) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const fraction = step / MOVE_STEP_COUNT
        const points = startPoints.map(({ x, y }, index) => ({
          x: x + (endPoints[index].x - x) * fraction,
          y: y + (endPoints[index].y - y) * fraction,
        }))
        await dispatchTouch('touchMove', points)
      }
    },
    async endTouch() {
      // A finger that rested before it lifted starts no fling, which would swallow the next tap.
      const timestamp = Date.now() / 1000 + REST_SECONDS
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp,
      })
      await session.detach()
    },
  }
}

export async function dragFingers(page, startPoints, endPoints) {
  const touch = await startTouch(page, ...startPoints)
  await touch.moveTo(...endPoints)
  await touch.endTouch()
}

export function dragFinger(page, startPoint, endPoint) {
  return dragFingers(page, [startPoint], [endPoint])
}

export function pinchFingers(page, focalPoint, startSpan, endSpan) {
  const getPoints = (span) => [-span / 2, span / 2].map((x) => offsetPoint(focalPoint, x, 0))
  return dragFingers(page, getPoints(startSpan), getPoints(endSpan))
}

/** Holds a finger on `point` until `expectedLocator` appears. */
export async function longPressUntil(page, point, expectedLocator) {
  const touch = await startTouch(page, point)
  await expect(expectedLocator).toBeVisible()
  await touch.endTouch()
}
