import { spawnSync } from 'node:child_process';

// Never contacted: these bundles are checked, not installed.
const PLACEHOLDER_API_URL = 'https://api.swathline.invalid';

/** Returns the command's standard output, and throws on a non-zero exit code. */
export function runCommand(
  executablePath: string,
  commandArguments: string[],
): string {
  const { stdout, status, error } = spawnSync(
    executablePath,
    commandArguments,
    {
      encoding: 'utf8',
      env: { ...process.env, SWATHLINE_API_URL: PLACEHOLDER_API_URL },
      maxBuffer: Infinity,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  if (status !== 0) {
    throw error ?? new Error(`${executablePath} failed: status=${status}`);
  }
  return stdout;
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
