import { LIMITS, type Field } from '@swathline/domain';
import type { SqlExecutor } from '../database/types';
import { selectRows } from './entityRepository';
import { splitSearchWords } from './searchKeys';
import { IN_JSON_ARRAY } from './sqlFragments';

const TRIGRAM_LENGTH = 3;
/** With more candidates than this, a scan in name order fills a page sooner than sorting them does. */
const MAX_SORTED_CANDIDATE_COUNT = 300;

interface FieldSearch {
  searchText: string;
  limit: number;
  offset?: number;
}

/** A superset of the matching rowids, or null when the trigram index cannot narrow the search. */
async function findCandidateRowids(
  executor: SqlExecutor,
  words: string[],
): Promise<number[] | null> {
  const phrases = words
    .filter(word => [...word].length >= TRIGRAM_LENGTH)
    .map(word => `"${word.replaceAll('"', '""')}"`);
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

/** The fields whose name or customer contains every word of `searchText`, in natural name order. */
export async function searchFields(
  executor: SqlExecutor,
  { searchText, limit, offset = 0 }: FieldSearch,
): Promise<Field[]> {
  const words = splitSearchWords(searchText.slice(0, 2 * LIMITS.nameLength));
  const rowids = await findCandidateRowids(executor, words);
  return selectRows(
    executor,
    'field',
    `${rowids ? `NOT INDEXED WHERE rowid ${IN_JSON_ARRAY} AND` : 'WHERE'} deleted = 0
     ${' AND instr(search_text, ?)'.repeat(words.length)}
     ORDER BY sort_key, search_text, rowid LIMIT ? OFFSET ?`,
    [...(rowids ? [JSON.stringify(rowids)] : []), ...words, limit, offset],
  );
}
