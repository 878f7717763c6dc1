import { expect, test } from 'vitest';
import { parseConfig, parseDatabaseConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres:///swathline?host=/var/run/postgresql',
  PUBLIC_URL: 'https://swathline.example.com/',
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'Swathline <office@example.com>',
  MEDIA_DIRECTORY: '/var/lib/swathline',
};

test('parseConfig listens on loopback by default, and treats an empty variable as unset', () => {
  expect(
    parseConfig({ ...REQUIRED_VARIABLES, PORT: '', HOST: ' ' }),
  ).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    trustProxy: ['loopback'],
    publicUrl: 'https://swathline.example.com',
  });
});

test('parseConfig names every missing variable in one error', () => {
  expect(() => parseConfig({})).toThrow(
    /DATABASE_URL must.*\n.*PUBLIC_URL must.*\n.*SMTP_URL must.*\n.*MAIL_FROM must.*\n.*MEDIA_DIRECTORY must/,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@host/database'],
  ['PUBLIC_URL', 'swathline.example.com'],
  ['SMTP_URL', 'https://user:secret@host'],
  ['MAIL_FROM', 'Swathline'],
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['DATABASE_POOL_SIZE', '1'],
  ['LOG_LEVEL', 'verbose'],
  ['TRUST_PROXY', 'true'],
])('parseConfig refuses %s=%s without printing a password', (name, value) => {
  const parse = () => parseConfig({ ...REQUIRED_VARIABLES, [name]: value });
  expect(parse).toThrow(`${name} must be`);
  expect(parse).not.toThrow('secret');
});

test('parseConfig reads a list of proxy addresses', () => {
  expect(
    parseConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: '10.0.0.0/8, ::1' })
      .trustProxy,
  ).toEqual(['10.0.0.0/8', '::1']);
});

test('parseDatabaseConfig needs only DATABASE_URL, and ignores a CRLF line ending', () => {
  expect(
    parseDatabaseConfig({ DATABASE_URL: 'postgresql://host/name\r' }),
  ).toEqual({
    databaseUrl: 'postgresql://host/name',
    databasePoolSize: 10,
  });
});
