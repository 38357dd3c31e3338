const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const APP_FILES = ['index.ts', 'app/**', 'src/**'];

const PHONE_ONLY_LIBRARIES = [
  '@iternio/react-native-auto-play',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@rnmapbox/maps',
  'drizzle-orm/expo-sqlite',
  'expo-battery',
  'expo-camera',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-localization',
  'expo-location',
  'expo-media-library',
  'expo-notifications',
  'expo-sensors',
  'expo-sharing',
  'expo-speech',
  'expo-sqlite',
  'expo-task-manager',
];
const UI_LIBRARIES = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', '@expo/*'];

/** Forbids files in `target` to import from any of `sources`. */
function forbidImports(target, sources) {
  return { target, from: sources.map((source) => `./${source}`) };
}

const UI_LAYERS = ['app', 'src/components', 'src/hooks', 'src/contexts'];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'android/',
      'ios/',
      'build/',
      'regions/',
      'dev/public/',
      '**/expo-env.d.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbidImports(['./index.ts', './app', './src'], ['dev', 'test', 'scripts', 'bench']),
            forbidImports(
              ['./app', './src/!(adapters)/**', './src/*.tsx'],
              ['src/adapters/**', 'modules/**'],
            ),
            forbidImports('./src', ['app']),
            forbidImports(['./src/hooks', './src/contexts'], ['src/components']),
            forbidImports('./src/services', UI_LAYERS),
            forbidImports(
              ['./src/types', './src/utils', './src/i18n', './src/theme'],
              [...UI_LAYERS, 'src/services'],
            ),
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The app has no web branch. Hand a fake in from dev/ instead.',
        },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: [...TEST_FILES, 'src/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: PHONE_ONLY_LIBRARIES }] },
  },
  {
    files: ['src/services/**', 'src/utils/**', 'src/i18n/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...PHONE_ONLY_LIBRARIES, ...UI_LIBRARIES, 'node:*'] },
      ],
    },
  },
]);
