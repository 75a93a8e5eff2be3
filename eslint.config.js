const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const prettierConfig = require('eslint-config-prettier/flat')

// A layer may import only the layers after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'store',
  'api',
  'services',
  'utils',
  'constants',
  'domain',
]
const TEST_FILES = ['**/*.test.*', 'e2e/**', 'testing/**']

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), 'dev', 'e2e', 'testing'],
  // The generated API types are the domain's entity types.
  except: layer === 'domain' ? ['./schema.d.ts'] : [],
}))

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'api/schema.d.ts', 'server', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
        },
      ],
      // tsc checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // tsc does not check these files, and they are the slowest to run.
    files: ['e2e/**/*.ts'],
    rules: { 'no-undef': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            'date-fns',
            'lucide-react-native',
            '@expo-google-fonts/inter',
            '@expo-google-fonts/poppins',
          ].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the single file: the barrel adds the whole package to the bundle.',
          })),
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['index.ts', 'modules'], from: 'dev' },
            { target: LAYERS.filter((layer) => layer !== 'services'), from: 'services/device' },
          ],
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
])
