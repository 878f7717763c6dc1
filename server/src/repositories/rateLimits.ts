import type { Database } from '../database/tables';

export async function deleteExpiredRateLimits(
  database: Database,
): Promise<void> {
  await database
    .deleteFrom('rate_limits')
    .where('expire', '<', Date.now())
    .execute();
}
