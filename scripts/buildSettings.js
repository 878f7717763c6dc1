const DEBUG_API_URL = 'http://localhost:4000';

const REQUIRED_SETTINGS = {
  android: {
    debug: ['SWATHLINE_ANDROID_MAPS_KEY'],
    release: [
      'SWATHLINE_ANDROID_MAPS_KEY',
      'SWATHLINE_ANDROID_KEYSTORE',
      'SWATHLINE_ANDROID_KEYSTORE_PASSWORD',
      'SWATHLINE_ANDROID_KEY_ALIAS',
      'SWATHLINE_ANDROID_KEY_PASSWORD',
    ],
  },
  ios: { debug: [], release: ['DEVELOPMENT_TEAM'] },
};

/**
 * @param {Record<string, string | undefined>} environment
 * @param {'debug' | 'release'} buildType
 * @returns {string} the API server's origin, without a trailing slash
 */
function getApiBaseUrl(environment, buildType) {
  const isRelease = buildType === 'release';
  const address = environment.SWATHLINE_API_URL?.trim();
  if (!address) {
    if (isRelease) {
      throw new Error('SWATHLINE_API_URL is not set');
    }
    return DEBUG_API_URL;
  }
  const schemes = isRelease ? ['https://'] : ['http://', 'https://'];
  const url = URL.canParse(address) ? new URL(address) : null;
  if (!url || !schemes.includes(`${url.protocol}//`)) {
    throw new Error(
      `SWATHLINE_API_URL must start with ${schemes.join(' or ')}, received ${address}`,
    );
  }
  // socket.io would read a path as a namespace.
  if (url.href !== `${url.origin}/`) {
    throw new Error(
      `SWATHLINE_API_URL must be an origin without a path, such as ${url.origin}`,
    );
  }
  return url.origin;
}

/**
 * @param {Record<string, string | undefined>} environment
 * @param {'android' | 'ios'} platform
 * @param {'debug' | 'release'} buildType
 */
function listSettingErrors(environment, platform, buildType) {
  const errors = REQUIRED_SETTINGS[platform][buildType]
    .filter(name => !environment[name]?.trim())
    .map(name => `${name} is not set`);
  try {
    getApiBaseUrl(environment, buildType);
  } catch (error) {
    errors.push(error.message);
  }
  return errors;
}

module.exports = { getApiBaseUrl, listSettingErrors };
