import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Binstead',
  slug: 'binstead',
  scheme: 'binstead',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'com.binstead.app' },
  android: { package: 'com.binstead.app' },
  experiments: { reactCompiler: true },
}

export default config
