import { createYard } from '@/testing/factories'

import { getGridStep, getScaleBarLength } from './ruler'

test('getScaleBarLength picks the longest round length that fits', () => {
  expect(getScaleBarLength(3, 72)).toBe(20)
})

test('getGridStep keeps the largest yard to 100 lines when zoomed in', () => {
  expect(getGridStep(40, createYard({ canvasWidth: 1000 }))).toBe(10)
})
