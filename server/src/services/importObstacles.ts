import type { ServiceContext } from '../context';
import type {
  ObstacleBatchConsumer,
  ObstacleFileSummary,
} from '../importers/obstacles/readObstacleFiles';
import {
  clearCatalog,
  completeCatalog,
  insertCatalogEntries,
} from '../repositories/obstacleCatalog';
import { listOperations } from '../repositories/operations';
import { replaceOperationObstacles } from './nearbyObstacles';
import { runWriteTransaction } from './runWriteTransaction';

/**
 * Replaces the server's obstacle catalog with the batches of `readEntries`, then updates every
 * operation. When `readEntries` throws, nothing changes.
 */
export async function importObstacles(
  context: ServiceContext,
  readEntries: (
    consumeBatch: ObstacleBatchConsumer,
    previousFileDate: string | undefined,
  ) => Promise<ObstacleFileSummary>,
): Promise<ObstacleFileSummary & { nearbyCount: number }> {
  const summary = await context.database
    .transaction()
    .execute(async transaction => {
      const previousFileDate = await clearCatalog(transaction);
      const fileSummary = await readEntries(
        batch => insertCatalogEntries(transaction, batch),
        previousFileDate,
      );
      await completeCatalog(transaction, fileSummary.fileDate);
      return fileSummary;
    });
  let nearbyCount = 0;
  for (const { id } of await listOperations(context.database)) {
    nearbyCount += await runWriteTransaction(
      context,
      id,
      replaceOperationObstacles,
    );
  }
  return { ...summary, nearbyCount };
}
