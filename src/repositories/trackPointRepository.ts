import type { TrackLogPoint } from '@swathline/domain';
import type { SqlExecutor } from '../database/types';

export interface RecordedPoint extends TrackLogPoint {
  /** Starts at 0 in each track. */
  index: number;
  /** Device time, which can differ from the receiver's `t`. */
  receivedAt: number;
}

const NO_ROW_LIMIT = -1;

async function selectPoints(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly (string | number)[],
): Promise<RecordedPoint[]> {
  const rows = await executor.execute<{ data: string }>(
    `SELECT data FROM track_points WHERE track_id = ? ${clauses}`,
    parameters,
  );
  return rows.map(row => JSON.parse(row.data));
}

/** One atomic statement. Repeating it after an uncertain failure adds no duplicates. */
export async function insertTrackPoints(
  executor: SqlExecutor,
  trackId: string,
  points: readonly RecordedPoint[],
): Promise<void> {
  await executor.execute(
    `INSERT OR REPLACE INTO track_points (track_id, point_index, data)
     SELECT ?, json_extract(value, '$.index'), value FROM json_each(?)`,
    [trackId, JSON.stringify(points)],
  );
}

export function listTrackPoints(
  executor: SqlExecutor,
  trackId: string,
  { firstIndex = 0, maxCount = NO_ROW_LIMIT } = {},
): Promise<RecordedPoint[]> {
  return selectPoints(
    executor,
    'AND point_index >= ? ORDER BY point_index LIMIT ?',
    [trackId, firstIndex, maxCount],
  );
}

export async function findLastTrackPoint(
  executor: SqlExecutor,
  trackId: string,
): Promise<RecordedPoint | undefined> {
  const [point] = await selectPoints(
    executor,
    'ORDER BY point_index DESC LIMIT 1',
    [trackId],
  );
  return point;
}

export async function deleteTrackPoints(
  executor: SqlExecutor,
  trackId: string,
): Promise<void> {
  await executor.execute('DELETE FROM track_points WHERE track_id = ?', [
    trackId,
  ]);
}
