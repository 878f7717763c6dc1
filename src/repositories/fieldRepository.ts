import {
  LIMITS,
  type ApplicationRecord,
  type Field,
  type Job,
} from '@swathline/domain';
import { sortBy } from 'es-toolkit';
import { INDEXED_PREFIX_LENGTH } from '../database/schema/fieldSearch';
import type { SqlExecutor } from '../database/types';
import { findOpenJobs, selectRows } from './entityRepository';
import { splitSearchTokens } from './searchKeys';
import { IN_JSON_ARRAY } from './sqlFragments';

/** FTS5's ascii tokenizer does not index ASCII symbols. */
const INDEXED_TOKEN = /[a-z\d\u0080-\uffff]/;
/** With more candidates than this, a scan in name order fills a page sooner than sorting them does. */
const MAX_SORTED_CANDIDATE_COUNT = 300;

interface FieldSearch {
  searchText: string;
  limit: number;
  offset?: number;
}

/** A superset of the matching rowids, or null when the full-text index cannot narrow the search. */
async function findCandidateRowids(
  executor: SqlExecutor,
  tokens: string[],
): Promise<number[] | null> {
  const phrases = tokens
    .filter(token => INDEXED_TOKEN.test(token))
    .map(token => `"${[...token].slice(0, INDEXED_PREFIX_LENGTH).join('')}"*`);
  if (phrases.length === 0) {
    return null;
  }
  const rows = await executor.execute<{ rowid: number }>(
    'SELECT rowid FROM field_search WHERE field_search MATCH ? LIMIT ?',
    [phrases.join(' '), MAX_SORTED_CANDIDATE_COUNT + 1],
  );
  return rows.length > MAX_SORTED_CANDIDATE_COUNT
    ? null
    : rows.map(row => row.rowid);
}

/** The fields whose name or customer has a token that starts with each token of `searchText`, in natural name order. */
export async function searchFields(
  executor: SqlExecutor,
  { searchText, limit, offset = 0 }: FieldSearch,
): Promise<Field[]> {
  const tokens = splitSearchTokens(searchText.slice(0, 2 * LIMITS.nameLength));
  const rowids = await findCandidateRowids(executor, tokens);
  return selectRows(
    executor,
    'field',
    `${rowids ? `NOT INDEXED WHERE rowid ${IN_JSON_ARRAY} AND` : 'WHERE'} deleted = 0
     ${" AND instr(search_text, ' ' || ?)".repeat(tokens.length)}
     ORDER BY sort_key, search_text, rowid LIMIT ? OFFSET ?`,
    [...(rowids ? [JSON.stringify(rowids)] : []), ...tokens, limit, offset],
  );
}

/** By date, then in route order. */
export async function findOpenJobsOfField(
  executor: SqlExecutor,
  fieldId: string,
): Promise<Job[]> {
  const jobs = await findOpenJobs(executor);
  return sortBy(
    jobs.filter(job => job.fieldIds.includes(fieldId)),
    ['date', 'sequence'],
  );
}

/** Newest first, void records included. */
export function findRecordsOfField(
  executor: SqlExecutor,
  fieldId: string,
): Promise<ApplicationRecord[]> {
  return selectRows(
    executor,
    'record',
    'WHERE field_id = ? ORDER BY start_at DESC',
    [fieldId],
  );
}
