import type { ServerContext } from '../context';
import { deleteExpiredAuthLinks } from '../repositories/authLinks';
import { deleteStaleTemporaryFiles } from '../repositories/mediaFiles';
import { deleteExpiredRateLimits } from '../repositories/rateLimits';
import { deleteExpiredSessions } from '../repositories/sessions';

const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;

async function deleteExpiredData({
  database,
  config,
  logger,
}: ServerContext): Promise<void> {
  try {
    await deleteExpiredSessions(database);
    await deleteExpiredAuthLinks(database);
    await deleteExpiredRateLimits(database);
    await deleteStaleTemporaryFiles(config.mediaDirectory);
  } catch (err) {
    logger.error({ err }, 'maintenance failed');
  }
}

/** Returns the function that stops it. */
export function startMaintenance(context: ServerContext): () => Promise<void> {
  let currentRun = deleteExpiredData(context);
  const timer = setInterval(() => {
    currentRun = deleteExpiredData(context);
  }, MAINTENANCE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
