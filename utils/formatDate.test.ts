import { formatDayAndTime } from './formatDate'

// The tests run at UTC−6, where this is 20:00 on September 14.
const NOW = new Date('2026-09-15T02:00:00Z')

test.each([
  ['2026-09-15T01:00:00Z', 'Today, 7:00\u00a0PM'],
  ['2026-09-14T06:00:00Z', 'Today, 12:00\u00a0AM'],
  ['2026-09-14T05:59:59.123456Z', 'Yesterday, 11:59\u00a0PM'],
  ['2026-09-02T01:00:00Z', 'Sep 1, 7:00\u00a0PM'],
  ['2026-01-01T01:00:00Z', 'Dec 31, 7:00\u00a0PM'],
  ['2025-10-01T01:00:00Z', 'Sep 30, 2025, 7:00\u00a0PM'],
  ['2026-09-15T18:00:00Z', 'Sep 15, 12:00\u00a0PM'],
])('%s reads as %s', (time, expected) => {
  expect(formatDayAndTime(time, NOW)).toBe(expected)
})
