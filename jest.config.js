// A zone west of UTC with no daylight saving exposes code that confuses local and UTC days.
process.env.TZ = 'America/Regina'

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^@/(.*)$': '<rootDir>/$1',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/testing/mockNativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/resetState.ts'],
  }
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', ['**/*.test.tsx']),
  ],
}
