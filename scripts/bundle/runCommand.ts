import { execFileSync } from 'node:child_process';

// Never contacted: these bundles are checked, not installed.
const PLACEHOLDER_API_URL = 'https://api.swathline.invalid';

/** Returns the command's standard output, and throws with it on a non-zero exit code. */
export function runCommand(
  executablePath: string,
  commandArguments: string[],
): string {
  return execFileSync(executablePath, commandArguments, {
    encoding: 'utf8',
    env: { ...process.env, SWATHLINE_API_URL: PLACEHOLDER_API_URL },
    maxBuffer: Infinity,
  });
}

export function runReactNativeCli(
  command: string,
  options: Record<string, string> = {},
): string {
  return runCommand('react-native', [
    command,
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
  ]);
}
