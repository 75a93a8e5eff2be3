import * as Sentry from '@sentry/react-native'

export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return
  // Breadcrumbs would carry request addresses and console output, which can identify a farm.
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 })
}
