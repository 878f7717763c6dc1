import type {
  ApplicationRecord,
  MutableEntityName,
  SyncState,
} from '@swathline/domain';
import { sumBy } from 'es-toolkit';
import type { SqlExecutor } from '../database/types';
import { UNSENT_ITEMS } from './outboxRepository';

const UNSENT_WORK = `${UNSENT_ITEMS} AND purpose <> 'receipt'`;

/** Counts rows, not outbox items: a photo and its file are one, and so are three edits of a job. */
export interface UnsentCounts {
  /** Rows that are waiting to be sent, failed ones included. */
  pendingCount: number;
  /** `pendingCount` by kind. */
  pendingCounts: {
    records: number;
    tracks: number;
    photos: number;
    otherChanges: number;
  };
  /** Rows with a failed, refused or conflicting change. */
  attentionCount: number;
}

export async function countUnsentWork(
  executor: SqlExecutor,
): Promise<UnsentCounts> {
  const rows = await executor.execute<{
    entity: MutableEntityName;
    pendingCount: number;
    attentionCount: number;
  }>(
    `SELECT entity,
       count(DISTINCT entity_id) FILTER (WHERE state IN ('pending', 'failed')) AS pendingCount,
       count(DISTINCT entity_id) FILTER (WHERE state <> 'pending') AS attentionCount
     FROM ${UNSENT_WORK} GROUP BY entity`,
  );
  const getCount = (entity: MutableEntityName) =>
    rows.find(row => row.entity === entity)?.pendingCount ?? 0;
  const pendingCount = sumBy(rows, row => row.pendingCount);
  const records = getCount('record');
  const tracks = getCount('track');
  const photos = getCount('photo');
  return {
    pendingCount,
    pendingCounts: {
      records,
      tracks,
      photos,
      otherChanges: pendingCount - records - tracks - photos,
    },
    attentionCount: sumBy(rows, row => row.attentionCount),
  };
}

/** The state of every row with an unsent change or file, by row id. A row that is absent is synced. */
export type UnsentRowStates = Readonly<
  Record<string, Exclude<SyncState, 'synced'>>
>;

/** Changes with the "outbox" topic. */
export async function getUnsentRowStates(
  executor: SqlExecutor,
): Promise<UnsentRowStates> {
  const rows = await executor.execute<{ id: string; hasFailed: number }>(
    `SELECT entity_id AS id, max(state <> 'pending') AS hasFailed FROM ${UNSENT_WORK} GROUP BY entity_id`,
  );
  return Object.fromEntries(
    rows.map(row => [row.id, row.hasFailed ? 'failed' : 'pending']),
  );
}

/** A record is synced only once its track and photo files are acknowledged too. */
export function getRecordSyncState(
  record: Pick<ApplicationRecord, 'id' | 'trackId' | 'photoIds'>,
  unsentRowStates: UnsentRowStates,
): SyncState {
  const states = [record.id, record.trackId, ...record.photoIds].map(
    id => id && unsentRowStates[id],
  );
  if (states.includes('failed')) {
    return 'failed';
  }
  return states.includes('pending') ? 'pending' : 'synced';
}

/** Counts only tracks begun on this device: one that is open on another cannot be closed here. */
export async function countOpenTracks(
  executor: SqlExecutor,
  memberId: string,
): Promise<number> {
  const rows = await executor.execute(
    `SELECT 1 FROM tracks WHERE created_by = ? AND end_at IS NULL
     AND EXISTS (SELECT 1 FROM outbox_items WHERE entity_id = tracks.id)`,
    [memberId],
  );
  return rows.length;
}
