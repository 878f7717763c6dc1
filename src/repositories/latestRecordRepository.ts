import type { ApplicationRecord } from '@swathline/domain';
import type { SqlExecutor } from '../database/types';
import { selectRows } from './entityRepository';

/** Ignores void records. */
export async function findLatestRecord(
  executor: SqlExecutor,
  memberId: string,
): Promise<ApplicationRecord | undefined> {
  const [record] = await selectRows(
    executor,
    'record',
    `WHERE completed_by = ? AND data ->> 'voiding' IS NULL ORDER BY start_at DESC LIMIT 1`,
    [memberId],
  );
  return record;
}
