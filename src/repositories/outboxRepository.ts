import type { SqlExecutor } from '../database/types';
import type { SqlValue } from '../device';
import type { FileEntry, OutboxEntry, RowEntry } from './outboxEntry';
import { IN_JSON_ARRAY } from './sqlFragments';

/** Matches the predicate of the partial indexes on outbox_items. */
export const IS_UNSENT = "state <> 'acknowledged'";
/** Without the index, SQLite scans 30 days of acknowledged items. */
export const UNSENT_ITEMS = `outbox_items AS item INDEXED BY unsent_items_by_kind WHERE ${IS_UNSENT}`;

async function selectEntries<Entry extends OutboxEntry>(
  executor: SqlExecutor,
  source: string,
  parameters: SqlValue[] = [],
): Promise<Entry[]> {
  const rows = await executor.execute<{ content: string }>(
    `SELECT id, kind, entity, entity_id AS entityId, replay_group_id AS replayGroupId, purpose,
       created_at AS createdAt, state, attempts, next_attempt_at AS nextAttemptAt,
       acknowledged_at AS acknowledgedAt, error_code AS errorCode, error_message AS errorMessage, content
     FROM ${source} ORDER BY sequence`,
    parameters,
  );
  return rows.map(
    row => ({ ...row, content: JSON.parse(row.content) }) as Entry,
  );
}

export async function findEntry(
  executor: SqlExecutor,
  id: string,
): Promise<OutboxEntry | undefined> {
  const [entry] = await selectEntries(executor, 'outbox_items WHERE id = ?', [
    id,
  ]);
  return entry;
}

export function listUnsentEntries(
  executor: SqlExecutor,
): Promise<OutboxEntry[]> {
  return selectEntries(executor, UNSENT_ITEMS);
}

/** Acknowledged entries included. */
export function listEntriesOfRow(
  executor: SqlExecutor,
  entityId: string,
): Promise<OutboxEntry[]> {
  return selectEntries(executor, 'outbox_items WHERE entity_id = ?', [
    entityId,
  ]);
}

/** The greatest merge timestamp of the row's unsent entries, or 0. */
export async function findLatestUnsentTime(
  executor: SqlExecutor,
  entityId: string,
): Promise<number> {
  const [row] = await executor.execute<{ timeMs: number | null }>(
    `SELECT max(created_at) AS timeMs FROM outbox_items INDEXED BY outbox_items_by_row
     WHERE entity_id = ? AND ${IS_UNSENT}`,
    [entityId],
  );
  return row?.timeMs ?? 0;
}

export function listUnsentRowEntries(
  executor: SqlExecutor,
  replayGroupIds: readonly string[],
): Promise<RowEntry[]> {
  return selectEntries(
    executor,
    `outbox_items INDEXED BY unsent_items_by_group
     WHERE ${IS_UNSENT} AND kind = 'row' AND replay_group_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(replayGroupIds)],
  );
}

export async function listUnsentReplayGroupIds(
  executor: SqlExecutor,
): Promise<string[]> {
  const rows = await executor.execute<{ id: string }>(
    `SELECT DISTINCT replay_group_id AS id FROM outbox_items WHERE ${IS_UNSENT}`,
  );
  return rows.map(row => row.id);
}

/** Includes entries refused after a restore: another device may since have re-sent what they need. */
export function listPushableEntries(
  executor: SqlExecutor,
): Promise<RowEntry[]> {
  return selectEntries(
    executor,
    `${UNSENT_ITEMS} AND kind = 'row'
     AND (state IN ('pending', 'failed') OR acknowledged_at IS NOT NULL)`,
  );
}

/** The files whose rows the server has acknowledged. */
export function listUploadableEntries(
  executor: SqlExecutor,
): Promise<FileEntry[]> {
  return selectEntries(
    executor,
    `${UNSENT_ITEMS} AND kind = 'file' AND state IN ('pending', 'failed') AND NOT EXISTS (
       SELECT 1 FROM outbox_items INDEXED BY outbox_items_by_row
       WHERE entity_id = item.entity_id AND sequence < item.sequence AND kind = 'row' AND ${IS_UNSENT})`,
  );
}

export async function findNextAttemptTime(
  executor: SqlExecutor,
  afterMs: number,
): Promise<number | null> {
  const [row] = await executor.execute<{ timeMs: number | null }>(
    `SELECT min(next_attempt_at) AS timeMs FROM ${UNSENT_ITEMS} AND next_attempt_at > ?`,
    [afterMs],
  );
  return row?.timeMs ?? null;
}

/** The rows of the mutations that were queued again after a restore and await the server's verdict. */
export async function listRequeuedRowIds(
  executor: SqlExecutor,
): Promise<string[]> {
  const rows = await executor.execute<{ id: string }>(
    `SELECT DISTINCT entity_id AS id FROM ${UNSENT_ITEMS} AND kind = 'row'
     AND state IN ('pending', 'failed') AND acknowledged_at IS NOT NULL`,
  );
  return rows.map(row => row.id);
}

export function listEntriesAcknowledgedBefore(
  executor: SqlExecutor,
  serverTimeMs: number,
): Promise<OutboxEntry[]> {
  return selectEntries(
    executor,
    `outbox_items INDEXED BY outbox_items_by_acknowledgement
     WHERE acknowledged_at < ? AND (state = 'acknowledged' OR purpose = 'receipt')`,
    [serverTimeMs],
  );
}
