// The steps of a release build that need neither Xcode nor the Android SDK.
import { mkdirSync, rmSync } from 'node:fs';
import { checkBundle } from './bundle/checkBundle';
import { checkNativeModules } from './bundle/checkNativeModules';

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/native/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const errors = [
    ...checkNativeModules(platform, outputDirectory),
    ...checkBundle(platform, outputDirectory),
  ];
  for (const error of errors) {
    console.error(`${platform}: error: ${error}`);
    process.exitCode = 1;
  }
}
