import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Binstead',
  slug: 'binstead-dev',
  scheme: 'binstead',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
}

export default config
