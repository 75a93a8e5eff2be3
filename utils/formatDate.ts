import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

import { USES_24_HOUR_CLOCK } from './locale'

type Time = Date | string

export function formatTime(time: Time): string {
  return format(time, USES_24_HOUR_CLOCK ? 'HH:mm' : 'h:mm a')
}

export function formatDate(time: Time): string {
  return format(time, 'MMM d, yyyy')
}

/** "Today", "Yesterday", "Sep 14", or with the year when it is not this one. */
export function formatDay(time: Time, now: Date): string {
  const dayCount = differenceInCalendarDays(now, time)
  if (dayCount === 0) return 'Today'
  if (dayCount === 1) return 'Yesterday'
  return isSameYear(time, now) ? format(time, 'MMM d') : formatDate(time)
}

export function formatDayAndTime(time: Time, now: Date): string {
  return `${formatDay(time, now)}, ${formatTime(time)}`
}
