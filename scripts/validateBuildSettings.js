// Gradle and Xcode run this first: validateBuildSettings.js android|ios debug|release
const { listSettingErrors } = require('./buildSettings');

const [platform, buildType] = process.argv.slice(2);
for (const message of listSettingErrors(process.env, platform, buildType)) {
  // Xcode lists lines with this prefix as build errors.
  console.error(`error: ${message}. See docs/native-builds.md.`);
  process.exitCode = 1;
}
