const preset = require('@react-native/jest-preset');

// React Native publishes Flow. The picker reads a const before its declaration, which works only
// after Babel's block scoping transform.
const BABEL_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-native-picker',
];

// The others publish only ES modules.
const TRANSFORMED_PACKAGES = [
  ...BABEL_PACKAGES,
  '@react-native-vector-icons',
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
  transform: {
    [`node_modules/(${BABEL_PACKAGES.join('|')})/.+\\.js$`]: 'babel-jest',
    '\\.(js|tsx?)$': '<rootDir>/test/native/support/esbuildTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
