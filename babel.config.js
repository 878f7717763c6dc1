const { version } = require('./package.json');
const { getApiBaseUrl } = require('./scripts/buildSettings');

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'transform-define',
      {
        'process.env.SWATHLINE_API_URL': getApiBaseUrl(
          process.env,
          api.env('production') ? 'release' : 'debug',
        ),
        'process.env.SWATHLINE_VERSION': version,
      },
    ],
  ],
});
