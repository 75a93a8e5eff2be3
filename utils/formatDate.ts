import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'

import { USES_24_HOUR_CLOCK } from './locale'

const MAX_DAYS_WITHOUT_YEAR = 300

type Time = Date | string

export function formatTime(time: Time): string {
  return format(time, USES_24_HOUR_CLOCK ? 'HH:mm' : 'h:mm\u00a0a')
}

export function formatDate(time: Time): string {
  return format(time, 'MMM d, yyyy')
}

/** "Today", "Yesterday", "Sep 14", or with the year when the month alone is ambiguous. */
export function formatDay(time: Time, now: Date): string {
  const dayCount = differenceInCalendarDays(now, time)
  if (dayCount === 0) return 'Today'
  if (dayCount === 1) return 'Yesterday'
  return dayCount < MAX_DAYS_WITHOUT_YEAR ? format(time, 'MMM d') : formatDate(time)
}

export function formatDayAndTime(time: Time, now: Date): string {
  return `${formatDay(time, now)}, ${formatTime(time)}`
}
