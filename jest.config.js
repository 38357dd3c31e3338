const expoPreset = require('jest-expo/jest-preset');

// Jest transforms these packages because they publish ES modules only.
const ESM_PACKAGES = ['@exodus/bytes', 'encoding-sniffer', 'cheap-ruler', 'flatbush', 'flatqueue'];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/screens/setUpJest.tsx'],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
  ),
  testTimeout: 60_000,
};
