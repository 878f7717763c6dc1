import { ensureDatabase } from '../../test/support/localPostgres';

const DEFAULT_DATABASE_NAME = 'swathline_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';

/** Creates the database that DATABASE_URL names if it is missing; DEFAULT_DATABASE_NAME replaces the maintenance database. */
export async function ensureDevDatabase(): Promise<{
  name: string;
  url: string;
}> {
  let name = DEFAULT_DATABASE_NAME;
  if (process.env.DATABASE_URL) {
    const url = new URL(process.env.DATABASE_URL);
    const configuredName = decodeURIComponent(url.pathname.slice(1));
    if (configuredName && configuredName !== MAINTENANCE_DATABASE_NAME) {
      name = configuredName;
    }
    // ensureDatabase connects to DATABASE_URL, so that must name a database that exists.
    url.pathname = MAINTENANCE_DATABASE_NAME;
    process.env.DATABASE_URL = url.href;
  }
  return { name, url: await ensureDatabase(name) };
}
