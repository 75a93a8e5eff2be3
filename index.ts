import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { z } from 'zod'

import { App } from '@/app/App'
import { createStoreBilling } from '@/services/device/createStoreBilling'
import { deviceServices } from '@/services/device/deviceServices'
import { startCrashReporting } from '@/services/device/startCrashReporting'

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN)

const { productId, ...settings } = z
  .object({
    // Release builds block plain HTTP.
    apiUrl: z.url({ protocol: /^https$/ }),
    termsUrl: z.url(),
    privacyUrl: z.url(),
    productId: z.string().min(1),
  })
  .parse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    productId: process.env.EXPO_PUBLIC_SUBSCRIPTION_PRODUCT_ID,
  })

const services = { ...deviceServices, settings, billing: createStoreBilling(productId) }

registerRootComponent(() => createElement(App, { services }))
