import { init } from '@sentry/react-native'

import { startCrashReporting } from './startCrashReporting'

test('crash reports are off without a DSN', () => {
  startCrashReporting('')

  expect(init).not.toHaveBeenCalled()
})

test('crash reports have no personal data or breadcrumbs', () => {
  startCrashReporting('https://key@sentry.example.com/1')

  expect(init.mock.lastCall).toMatchObject([{ sendDefaultPii: false, maxBreadcrumbs: 0 }])
})
