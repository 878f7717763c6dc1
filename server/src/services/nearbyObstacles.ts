import {
  computeHazardSearchBounds,
  createBoundaryLocator,
  OBSTACLE_RADIUS_M,
  type Field,
} from '@swathline/domain';
import { isEqual } from 'es-toolkit';
import { v5 as createUuidV5 } from 'uuid';
import type { Database } from '../database/tables';
import type { ObstacleEntry } from '../importers/obstacles/obstacleEntry';
import type { BufferedEntityStore } from '../repositories/BufferedEntityStore';
import { findEntities } from '../repositories/entities';
import {
  findCatalogDate,
  findCatalogEntries,
} from '../repositories/obstacleCatalog';

async function findEntriesNearFields(
  database: Database,
  fields: Field[],
): Promise<ObstacleEntry[]> {
  const entryByNumber = new Map<string, ObstacleEntry>();
  const searchBounds = fields.map(field =>
    computeHazardSearchBounds(field.boundary),
  );
  for (const { boundsIndex, entries } of await findCatalogEntries(
    database,
    searchBounds,
  )) {
    const locatePath = createBoundaryLocator(fields[boundsIndex]!.boundary);
    for (const entry of entries.filter(
      ({ obstacleNo }) => !entryByNumber.has(obstacleNo),
    )) {
      const location = locatePath([entry.point]);
      if (location.isInside || location.distanceM <= OBSTACLE_RADIUS_M) {
        entryByNumber.set(entry.obstacleNo, entry);
      }
    }
  }
  return [...entryByNumber.values()];
}

/** Writes the catalog entries near `fields` that the operation lacks or holds with other values. Returns all their ids. */
async function putObstaclesNearFields(
  store: BufferedEntityStore,
  fields: Field[],
): Promise<Set<string>> {
  const { transaction, operationId } = store;
  const activeFields = fields.filter(field => !field.deleted);
  const fileDate =
    activeFields.length > 0 && (await findCatalogDate(transaction));
  if (!fileDate) {
    return new Set();
  }
  const obstacles = (
    await findEntriesNearFields(transaction, activeFields)
  ).map(entry => ({
    ...entry,
    id: createUuidV5(`obstacle/${entry.obstacleNo}`, operationId),
    operationId,
    fileDate,
    deleted: false,
  }));
  const ids = obstacles.map(({ id }) => id);
  const currentById = new Map(
    (await store.findRows('obstacle', { ids })).map(row => [row.id, row]),
  );
  for (const obstacle of obstacles) {
    const current = currentById.get(obstacle.id);
    if (!isEqual(current, { ...current, ...obstacle })) {
      await store.putRow('obstacle', {
        ...obstacle,
        updatedAt: Date.now(),
        changeSequence: 0,
      });
    }
  }
  return new Set(ids);
}

/** A write hook for fields that were added, redrawn or restored. */
export async function addObstaclesNearChangedFields(
  store: BufferedEntityStore,
): Promise<void> {
  const fields = (await store.getChanges('field')).flatMap(
    ({ previous, row }) =>
      !previous || previous.deleted || !isEqual(previous.boundary, row.boundary)
        ? row
        : [],
  );
  await putObstaclesNearFields(store, fields);
}

/** Makes the operation's obstacles equal to the catalog entries near its fields. Returns their count. */
export async function replaceOperationObstacles(
  store: BufferedEntityStore,
): Promise<number> {
  const { transaction, operationId } = store;
  const nearbyIds = await putObstaclesNearFields(
    store,
    await findEntities(transaction, operationId, 'field'),
  );
  for (const obstacle of await findEntities(
    transaction,
    operationId,
    'obstacle',
  )) {
    if (!obstacle.deleted && !nearbyIds.has(obstacle.id)) {
      await store.putRow('obstacle', {
        ...obstacle,
        deleted: true,
        updatedAt: Date.now(),
      });
    }
  }
  return nearbyIds.size;
}
