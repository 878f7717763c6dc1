import type { Bounds } from '@swathline/domain';
import { unzip } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { ObstacleEntry } from '../importers/obstacles/obstacleEntry';

export async function findCatalogDate(
  database: Database,
): Promise<string | undefined> {
  const catalog = await database
    .selectFrom('obstacle_catalog')
    .select('file_date')
    .executeTakeFirst();
  return catalog?.file_date;
}

/** Excludes other imports until commit; readers keep seeing the previous catalog. Returns its date. */
export async function clearCatalog(
  transaction: Database,
): Promise<string | undefined> {
  await sql`lock table obstacle_catalog in exclusive mode`.execute(transaction);
  await transaction.deleteFrom('obstacle_entries').execute();
  const catalog = await transaction
    .deleteFrom('obstacle_catalog')
    .returning('file_date')
    .executeTakeFirst();
  return catalog?.file_date;
}

export async function insertCatalogEntries(
  transaction: Database,
  entries: ObstacleEntry[],
): Promise<void> {
  const rows = entries.map(entry => ({
    obstacle_no: entry.obstacleNo,
    type: entry.type,
    lon: entry.point[0],
    lat: entry.point[1],
    height_agl_ft: entry.heightAglFt,
    height_amsl_ft: entry.heightAmslFt,
    lighting: entry.lighting,
  }));
  await sql`
    insert into obstacle_entries
    select * from json_populate_recordset(null::obstacle_entries, ${JSON.stringify(rows)})
  `.execute(transaction);
}

export async function completeCatalog(
  transaction: Database,
  fileDate: string,
): Promise<void> {
  await transaction
    .insertInto('obstacle_catalog')
    .values({ file_date: fileDate })
    .execute();
  await sql`analyze obstacle_entries`.execute(transaction);
}

/** The entries inside each of `boundsList`; bounds without entries are omitted. */
export async function findCatalogEntries(
  database: Database,
  boundsList: Bounds[],
) {
  const [west = [], south = [], east = [], north = []] = unzip(boundsList);
  const { rows } = await sql<{ boundsIndex: number; entries: ObstacleEntry[] }>`
    select bounds.number - 1 as "boundsIndex", json_agg(json_build_object(
      'obstacleNo', obstacle_no, 'type', type, 'point', array[lon, lat],
      'heightAglFt', height_agl_ft, 'heightAmslFt', height_amsl_ft, 'lighting', lighting
    )) as entries
    from unnest(${west}::float8[], ${south}::float8[], ${east}::float8[], ${north}::float8[])
      with ordinality as bounds (west, south, east, north, number)
    join obstacle_entries on lat between south and north and lon between west and east
    group by bounds.number
  `.execute(database);
  return rows;
}
