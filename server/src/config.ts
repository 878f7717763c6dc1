import { resolve } from 'node:path';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { readTileSettings } from './tiles/tileSettings';

export type Environment = Record<string, string | undefined>;

function createIntegerSchema(minimum: number, maximum: number) {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(minimum, message)
    .max(maximum, message);
}

const databaseVariablesSchema = z.object({
  DATABASE_URL: z
    .string('must be a URL such as postgres://USER:PASSWORD@HOST:5432/DATABASE')
    .regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 1000).default(10),
});

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const serverVariablesSchema = databaseVariablesSchema.extend({
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'must be a URL such as https://swathline.example.com',
  }),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be a URL such as smtps://USER:PASSWORD@HOST:465',
  }),
  MAIL_FROM: z
    .string('must be a sender such as "Swathline <office@example.com>"')
    .includes('@'),
  MEDIA_DIRECTORY: z.string('must be the path of the directory for photos'),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(8080),
  SYNC_PAGE_ROWS: createIntegerSchema(1, 10_000).default(2000),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(/\s*,\s*/))
    .refine(
      addresses => proxyAddressSchema.array().safeParse(addresses).success,
      'must be a comma-separated list of IP addresses, CIDR ranges, "loopback" or "uniquelocal"',
    )
    .default(['loopback']),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

/** An empty variable counts as unset. The error omits values, because they can contain passwords. */
function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const result = schema.safeParse(
    mapValues(environment, value => value?.trim() || undefined),
  );
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, message }) => `  ${path.join('.')} ${message}`,
    );
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

/** The settings that the admin CLI needs. */
export function parseDatabaseConfig(environment: Environment) {
  const variables = parseVariables(databaseVariablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
  };
}
export type DatabaseConfig = ReturnType<typeof parseDatabaseConfig>;

export function parseConfig(environment: Environment) {
  const variables = parseVariables(serverVariablesSchema, environment);
  return {
    ...parseDatabaseConfig(environment),
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    mediaDirectory: resolve(variables.MEDIA_DIRECTORY),
    host: variables.HOST,
    port: variables.PORT,
    syncPageRowLimit: variables.SYNC_PAGE_ROWS,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    tiles: readTileSettings(environment),
  };
}
export type ServerConfig = ReturnType<typeof parseConfig>;
