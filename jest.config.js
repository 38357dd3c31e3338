const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/jest-preset');

// Jest transforms these packages because they publish ES modules only.
const ESM_PACKAGES = [
  '@exodus/bytes',
  'encoding-sniffer',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  '@iternio/react-native-auto-play',
];
const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createProject(displayName, preset, testMatch) {
  // Watch plugins are not a project option.
  const { watchPlugins, ...projectPreset } = preset;
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const plugins = [require.resolve('./test/phone/requireContextPlugin')];
  return {
    ...projectPreset,
    displayName,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/screens/setUpJest.tsx'],
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: [transformer, { ...babelOptions, plugins }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: [
    createProject('iOS', iosPreset, ['<rootDir>/{src,test}/**/*.test.tsx']),
    createProject('Android', androidPreset, ['<rootDir>/test/phone/**/*.test.tsx']),
  ],
  maxWorkers: '100%',
  // With an empty cache, the first test of a file also waits for Babel to transform the screens.
  testTimeout: 180_000,
};
