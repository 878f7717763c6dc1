import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first because it opens a browser context with about a third of the CPU time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const executablePath =
    CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      PATH.split(path.delimiter).map(directory => path.join(directory, name)),
    )
      .concat(MACOS_PATHS)
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH: install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}
