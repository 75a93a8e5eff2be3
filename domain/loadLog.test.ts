import { createLoad } from '@/testing/factories'

import { createDayRange, filterLoads, getCoveredSince, groupByDay } from './loadLog'

// Tests run at UTC−6, so this is 19:00 on September 1.
const EVENING_LOAD = createLoad({ occurredAt: '2026-09-02T01:00:00Z' })
const SEPTEMBER_1 = new Date(2026, 8, 1)
const SEPTEMBER_2 = new Date(2026, 8, 2)
const FULL_CACHE = Array.from({ length: 100 }, () =>
  createLoad({ createdAt: '2026-09-05T00:00:00Z' }),
)

test('an evening load is listed under its local day', () => {
  expect(groupByDay([EVENING_LOAD])).toMatchObject([{ day: SEPTEMBER_1 }])
})

test('an evening load passes the filter for its local day', () => {
  expect(filterLoads([EVENING_LOAD], createDayRange(SEPTEMBER_1, SEPTEMBER_1))).toHaveLength(1)
})

test('an evening load fails the filter for its UTC day', () => {
  expect(filterLoads([EVENING_LOAD], createDayRange(SEPTEMBER_2, SEPTEMBER_2))).toHaveLength(0)
})

test('a cache that is not full holds every load', () => {
  expect(getCoveredSince([EVENING_LOAD], [])).toBe(-Infinity)
})

test('a full cache covers the time since its oldest entry', () => {
  expect(getCoveredSince(FULL_CACHE, [])).toBe(Date.parse('2026-09-05T00:00:00Z'))
})

test('pages extend the covered time', () => {
  expect(getCoveredSince(FULL_CACHE, [EVENING_LOAD])).toBe(Date.parse(EVENING_LOAD.occurredAt))
})
