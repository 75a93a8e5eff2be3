import Constants from 'expo-constants'
import { Platform } from 'react-native'

import type { AppSettings } from '@/services/Services'

/** The API runs on the computer that serves the bundle; on a phone, localhost is the phone. */
function getApiUrl(): string {
  const isBrowser = Platform.OS === 'web'
  const bundleUrl = new URL(isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`)
  // Tests name their own server in the page's address.
  const port = bundleUrl.searchParams.get('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT
  return `http://${bundleUrl.hostname}:${port}`
}

export function getDevSettings(): AppSettings {
  return {
    apiUrl: getApiUrl(),
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  }
}
