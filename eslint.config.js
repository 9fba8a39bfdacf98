const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

// A directory of src/ imports only from those before it.
const LAYERS = [
  'theme',
  'utils',
  'storage',
  'platform',
  'api',
  'auth',
  'hooks',
  'components',
  'realtime',
  'offline',
  'screens',
  'navigation',
];

const DEVICE_LIBRARIES = [
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sentry/*',
  'react-native-blob-util',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-share',
];

// These work in the browser preview and in Jest, and are missing on a phone.
const UNSUPPORTED_GLOBALS = [
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'structuredClone',
  'window',
];
const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'AbortSignal', property: 'timeout' },
];

const TEST_FILES = ['**/*.test.{js,jsx}', '**/testing/**'];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(index + 1).map(higherLayer => `src/${higherLayer}`),
}));

module.exports = [
  {
    ignores: [
      '**/dist/',
      '**/*.d.ts',
      '.data/',
      'android/',
      'ios/',
      'server/',
      'vendor/',
      'e2e/scratch/',
      'playwright-report/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'react/jsx-key': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    languageOptions: { globals: globals.es2021 },
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', ...UNSUPPORTED_GLOBALS],
      'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
      'react-native/no-color-literals': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, { target: 'src', from: ['admin', 'dev', 'e2e', 'src/testing'] }],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Use useConfirmation or useToast.',
            },
          ],
          patterns: [
            { group: DEVICE_LIBRARIES, message: 'Only src/platform imports device libraries.' },
            { regex: '/platform(?!/PlatformContext$)(/|$)', message: 'Use usePlatform.' },
          ],
        },
      ],
    },
  },
  {
    files: ['{admin,dev}/**/*.{js,jsx}', 'e2e/screenshots/browser/*.js'],
    languageOptions: { globals: { ...globals.es2021, ...globals.browser } },
    rules: {
      'no-alert': 'off',
      'react-native/no-inline-styles': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [{ target: 'admin', from: 'dev' }] },
      ],
    },
  },
  {
    files: ['{e2e,scripts}/**/*.{js,mjs}', '**/*.config.{js,mjs}'],
    languageOptions: { globals: { ...globals.es2021, ...globals.node } },
    rules: { 'jest/valid-expect': 'off' },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.es2021, ...globals.jest, ...globals.node } },
  },
];
