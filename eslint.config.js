const reactNativeConfig = require('@react-native/eslint-config/flat');
const deviceConfig = require('./scripts/eslint/deviceConfig');

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      '**/build/',
      '**/dist/',
      '.cache/',
      'test-results/',
      'playwright-report/',
    ],
  },
  ...reactNativeConfig.map(config =>
    config.files?.includes('**/*.ts')
      ? { ...config, files: [...config.files, '**/*.mts'] }
      : config,
  ),
  {
    files: ['**/*.ts', '**/*.tsx', '**/*.mts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      'max-lines': ['error', { max: 350 }],
      // `void promise` marks a promise that is deliberately not awaited.
      'no-void': 'off',
    },
  },
  ...deviceConfig,
];
