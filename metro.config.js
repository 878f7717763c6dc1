const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { version } = require('./package.json');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // babel.config.js inlines both values into the transformed modules that Metro caches.
  cacheVersion: `${version} ${process.env.SWATHLINE_API_URL}`,
});
