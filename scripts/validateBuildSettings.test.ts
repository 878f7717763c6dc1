import { spawnSync } from 'node:child_process';
import { transformSync } from '@babel/core';
import { afterEach, expect, test, vi } from 'vitest';

function validateSettings(
  commandArguments: string[],
  env: Record<string, string>,
) {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['scripts/validateBuildSettings.js', ...commandArguments],
    { env, encoding: 'utf8' },
  );
  return { status, errors: stderr.match(/(?<=^error: ).*(?=\. See)/gm) ?? [] };
}

afterEach(() => void vi.unstubAllEnvs());

test('an Android release without settings names each missing one', () => {
  const expectedNames = [
    'ANDROID_MAPS_KEY',
    'ANDROID_KEYSTORE',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
    'API_URL',
  ];
  expect(validateSettings(['android', 'release'], {})).toEqual({
    status: 1,
    errors: expectedNames.map(name => `SWATHLINE_${name} is not set`),
  });
});

test('an Android debug build needs only the maps key', () => {
  expect(
    validateSettings(['android', 'debug'], {
      SWATHLINE_ANDROID_MAPS_KEY: 'key',
    }),
  ).toEqual({ status: 0, errors: [] });
});

test.each([
  ['http://api.example', 'must start with https://'],
  ['api.example:443', 'must start with https://'],
  ['https://api.example/v1', 'without a path'],
])('a release refuses SWATHLINE_API_URL=%s', (address, expectedMessage) => {
  expect(
    validateSettings(['ios', 'release'], {
      DEVELOPMENT_TEAM: 'TEAM',
      SWATHLINE_API_URL: address,
    }),
  ).toEqual({ status: 1, errors: [expect.stringContaining(expectedMessage)] });
});

test.each([
  ['production', ' HTTPS://API.example/ ', 'https://api.example'],
  ['development', '', 'http://localhost:4000'],
])(
  'a %s bundle with SWATHLINE_API_URL="%s" uses %s',
  (envName, address, expectedUrl) => {
    vi.stubEnv('SWATHLINE_API_URL', address);
    const result = transformSync('connect(process.env.SWATHLINE_API_URL)', {
      envName,
      filename: 'index.js',
    });
    expect(result?.code).toBe(`connect("${expectedUrl}");`);
  },
);
