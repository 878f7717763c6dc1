const preset = require('@react-native/jest-preset');

// These packages publish ES modules, Flow or JSX.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  'clipper2-ts',
  'flatbush',
  'flatqueue',
  'polylabel',
  'standard-navigation',
  'tinyqueue',
  'uuid',
  'xml-naming',
];

const createProject = platform => ({
  preset: '@react-native/jest-preset',
  displayName: platform,
  haste: { ...preset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.tsx'],
  cacheDirectory: '<rootDir>/.cache/jest',
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setUpTests.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
