import {
  computeHazardSearchBounds,
  findNearbyHazards,
  type Bounds,
  type Entity,
  type Field,
  type NearbyHazard,
} from '@swathline/domain';
import { groupBy, unionBy } from 'es-toolkit';
import type { SqlExecutor } from '../database/types';
import { findRowsByParentIds } from './entityRepository';
import { ENTITY_TABLES } from './entityTables';

/** The greatest latitude span of a row, which gives the index scan on `south` a lower bound. */
const MAX_LATITUDE_SPAN_SQL = {
  hazard: '(SELECT max(north - south) FROM hazards)',
  obstacle: '0',
};

/** For each element of `boundsList`, the rows that intersect it. Each row is parsed once. */
async function findRowsPerBounds<Name extends 'hazard' | 'obstacle'>(
  executor: SqlExecutor,
  entity: Name,
  boundsList: readonly Bounds[],
): Promise<Entity<Name>[][]> {
  const { table } = ENTITY_TABLES[entity];
  const matches = await executor.execute<{ data: string; indexes: string }>(
    // Without MATERIALIZED, the JSON is parsed again for every index entry in a box's latitudes.
    `WITH box (key, min_lon, min_lat, max_lon, max_lat) AS MATERIALIZED (
       SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)
     )
     SELECT data, json_group_array(box.key) AS indexes
     FROM box CROSS JOIN ${table}
     WHERE south BETWEEN min_lat - ${MAX_LATITUDE_SPAN_SQL[entity]} AND max_lat
       AND west <= max_lon AND east >= min_lon AND north >= min_lat AND NOT deleted
     GROUP BY ${table}.rowid`,
    [JSON.stringify(boundsList)],
  );
  const rowsPerBounds = boundsList.map((): Entity<Name>[] => []);
  for (const match of matches) {
    const row: Entity<Name> = JSON.parse(match.data);
    const indexes: number[] = JSON.parse(match.indexes);
    indexes.forEach(index => rowsPerBounds[index]?.push(row));
  }
  return rowsPerBounds;
}

/** The hazards and obstacles shown for each of `fields`, in three queries. */
export async function findNearbyHazardsByFieldId(
  executor: SqlExecutor,
  fields: readonly Pick<Field, 'id' | 'boundary'>[],
  windFromDeg: number | null = null,
): Promise<Map<string, NearbyHazard[]>> {
  const fieldIds = fields.map(field => field.id);
  const boundsList = fields.map(field =>
    computeHazardSearchBounds(field.boundary),
  );
  const ownHazards = groupBy(
    await findRowsByParentIds(executor, 'hazard', fieldIds),
    hazard => hazard.fieldId,
  );
  const hazards = await findRowsPerBounds(executor, 'hazard', boundsList);
  const obstacles = await findRowsPerBounds(executor, 'obstacle', boundsList);
  return new Map(
    fields.map((field, index) => [
      field.id,
      findNearbyHazards(field, {
        hazards: unionBy(
          ownHazards[field.id] ?? [],
          hazards[index] ?? [],
          hazard => hazard.id,
        ),
        obstacles: obstacles[index],
        windFromDeg,
      }),
    ]),
  );
}
