import { sql } from 'kysely';
import type { Database } from '../database/tables';

/** Below this many writes, a scan of all of an operation's rows is as fast as any plan. */
const MIN_ANALYZED_SEQUENCE = 1024;

const getMagnitude = (sequence: number) => Math.floor(Math.log2(sequence));

async function analyzeEntities(database: Database): Promise<void> {
  await sql`analyze (skip_locked) entities`.execute(database);
}

/**
 * Analyzes whenever an operation's write count has doubled. A planner that underestimates an operation
 * scans all its rows, and autovacuum waits until a tenth of the whole table has changed.
 */
export async function analyzeAfterGrowth(
  transaction: Database,
  previousSequence: number,
  sequence: number,
): Promise<void> {
  if (
    sequence >= MIN_ANALYZED_SEQUENCE &&
    getMagnitude(sequence) > getMagnitude(previousSequence)
  ) {
    await analyzeEntities(transaction);
  }
}

/** A restored dump has rows but no statistics. */
export async function ensureStatistics(database: Database): Promise<void> {
  const { rows } = await sql`
    select from operations
    where change_sequence >= ${MIN_ANALYZED_SEQUENCE} and not exists (
      select from pg_stats where schemaname = current_schema and tablename = 'entities'
    )
    limit 1
  `.execute(database);
  if (rows.length > 0) {
    await analyzeEntities(database);
  }
}
