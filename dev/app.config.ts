import type { ExpoConfig } from 'expo/config'

import { version } from '../package.json'

const config: ExpoConfig = {
  name: 'Binstead',
  slug: 'binstead-dev',
  scheme: 'binstead',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
}

export default config
