import { getCalendars, getLocales } from 'expo-localization'

export type NumberSeparators = { decimal: string; group: string }

const [locale] = getLocales()
const [calendar] = getCalendars()

export const DEVICE_SEPARATORS: NumberSeparators = {
  decimal: locale.decimalSeparator ?? '.',
  group: locale.digitGroupingSeparator ?? ',',
}

export const USES_24_HOUR_CLOCK = calendar.uses24hourClock ?? false

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC'
}
