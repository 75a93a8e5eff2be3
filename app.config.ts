import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const APP_ID = 'com.binstead.app'
// Each upload to a store needs a higher number.
const BUILD_NUMBER = 1

// Expo evaluates this file without the bundler, so these repeat constants/colors.ts.
const PRIMARY_COLOR = '#2E7D32'
const SPLASH_COLOR = '#0C3A24'
const PAGE_COLOR = '#F8FAF7'

const sentryOptions = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT }

// The plugin adds a source map upload, which fails a release build that has no Sentry project.
const sentryPlugins: ExpoConfig['plugins'] = sentryOptions.project
  ? [['@sentry/react-native/expo', sentryOptions]]
  : []

const config: ExpoConfig = {
  name: 'Binstead',
  slug: 'binstead',
  scheme: 'binstead',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  backgroundColor: PAGE_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    allowBackup: false,
    // Expo's template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: SPLASH_COLOR },
    ],
    // Its backup rules also keep farm data out of a device transfer, which ignores allowBackup.
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      '@react-native-community/datetimepicker',
      {
        android: {
          datePicker: { colorAccent: { light: PRIMARY_COLOR } },
          timePicker: {
            headerBackground: { light: PRIMARY_COLOR },
            numbersSelectorColor: { light: PRIMARY_COLOR },
          },
        },
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 100 }],
    ...sentryPlugins,
  ],
  experiments: { reactCompiler: true },
}

export default config
