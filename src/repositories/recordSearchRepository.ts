import {
  findFieldConflict,
  LIMITS,
  type ApplicationRecord,
} from '@swathline/domain';
import { groupBy } from 'es-toolkit';
import type { SqlExecutor } from '../database/types';
import type { SqlValue } from '../device';
import { selectRows } from './entityRepository';
import { splitSearchWords } from './searchKeys';
import { IN_JSON_ARRAY } from './sqlFragments';

export interface RecordSearch {
  /** Every word must occur in the field, customer, crop, applicator or products, or be the record number. */
  searchText?: string;
  /** Half-open. */
  timeRange?: [minStartAt: number, maxStartAt: number];
  customer?: string;
  applicatorId?: string;
  productId?: string;
  needsAttention?: boolean;
}

type Condition = [sql: string, ...parameters: SqlValue[]];

/** Holds every column that a search reads, so only the matches' JSON is loaded. */
const SEARCH_INDEX = 'INDEXED BY records_by_start';
const NEWEST_FIRST = 'ORDER BY start_at DESC, id DESC';

/** Unreviewed duplicates and records beyond their field's acres. SQL finds the few fields that can have any. */
async function findConflictingIds(executor: SqlExecutor): Promise<string[]> {
  const candidates = await selectRows(
    executor,
    'record',
    `WHERE (job_id, field_id) IN (
       SELECT job_id, field_id FROM records GROUP BY job_id, field_id
       HAVING max(is_unreviewed)
         AND (sum(finishes_field) > 1 OR sum(counted_acres) > min(max_field_acres) - 1e-6)
     )`,
  );
  const groups = groupBy(candidates, record => record.jobId + record.fieldId);
  return Object.values(groups).flatMap(records =>
    records
      .filter(record => findFieldConflict(record, records))
      .map(record => record.id),
  );
}

/** Selects the records whose `getRecordReview` has `needsAttention`. */
async function buildAttentionCondition(
  executor: SqlExecutor,
): Promise<Condition> {
  return [
    `is_unreviewed AND (
       has_review_items OR id ${IN_JSON_ARRAY}
       OR track_id IS NOT NULL AND NOT EXISTS (
         SELECT 1 FROM tracks INDEXED BY uploaded_tracks WHERE tracks.id = track_id AND uploaded
       )
       OR photo_ids <> '[]' AND EXISTS (
         SELECT 1 FROM json_each(photo_ids) WHERE NOT EXISTS (
           SELECT 1 FROM photos INDEXED BY settled_photos WHERE photos.id = value AND is_settled
         )
       )
     )`,
    JSON.stringify(await findConflictingIds(executor)),
  ];
}

async function buildSearchClauses(
  executor: SqlExecutor,
  search: RecordSearch,
): Promise<Condition> {
  const { searchText = '', timeRange, needsAttention } = search;
  const words = splitSearchWords(searchText.slice(0, LIMITS.nameLength));
  const conditions = words.map((word): Condition => [
    '(instr(search_text, ?) OR substr(id, 1, 8) = ?)',
    word,
    word,
  ]);
  for (const [sql, value] of Object.entries({
    'customer = ?': search.customer,
    'completed_by = ?': search.applicatorId,
    'instr(product_ids, ?)': search.productId,
    'start_at >= ?': timeRange?.[0],
    'start_at < ?': timeRange?.[1],
  })) {
    if (value !== undefined) {
      conditions.push([sql, value]);
    }
  }
  if (needsAttention) {
    conditions.push(await buildAttentionCondition(executor));
  }
  return [
    `${SEARCH_INDEX} WHERE ${conditions.map(([sql]) => sql).join(' AND ') || '1'}`,
    ...conditions.flatMap(([, ...parameters]) => parameters),
  ];
}

/** Newest first. */
export async function searchRecords(
  executor: SqlExecutor,
  search: RecordSearch,
  limit: number,
): Promise<ApplicationRecord[]> {
  const [clauses, ...parameters] = await buildSearchClauses(executor, search);
  return selectRows(executor, 'record', `${clauses} ${NEWEST_FIRST} LIMIT ?`, [
    ...parameters,
    limit,
  ]);
}

/** The matches that are not void. */
export async function countExportedRecords(
  executor: SqlExecutor,
  search: RecordSearch,
): Promise<number> {
  const [clauses, ...parameters] = await buildSearchClauses(executor, search);
  const [row] = await executor.execute<{ recordCount: number }>(
    `SELECT count(*) AS recordCount FROM records ${clauses} AND counted_acres > 0`,
    parameters,
  );
  return row?.recordCount ?? 0;
}

/** The number of records that need attention, and the ids of the newest `limit`. */
export async function findAttentionRecordIds(
  executor: SqlExecutor,
  limit: number,
): Promise<{ ids: string[]; totalCount: number }> {
  const [sql, ...parameters] = await buildAttentionCondition(executor);
  const rows = await executor.execute<{ id: string; totalCount: number }>(
    `SELECT id, count(*) OVER () AS totalCount FROM records ${SEARCH_INDEX}
     WHERE ${sql} ${NEWEST_FIRST} LIMIT ?`,
    [...parameters, limit],
  );
  return { ids: rows.map(row => row.id), totalCount: rows[0]?.totalCount ?? 0 };
}

/** By name; spellings that differ only in case are one customer. */
export async function listRecordCustomers(
  executor: SqlExecutor,
): Promise<string[]> {
  const rows = await executor.execute<{ customer: string }>(
    `SELECT DISTINCT customer FROM records ${SEARCH_INDEX} WHERE customer <> '' ORDER BY customer`,
  );
  return rows.map(row => row.customer);
}
