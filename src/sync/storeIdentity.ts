import type { Identity } from '@swathline/domain';
import type { LocalDatabase } from '../database/types';
import { updateCheckpoint } from '../repositories/checkpointRepository';
import {
  PROVISIONAL_GENERATION,
  putServerRows,
} from '../repositories/entityWriteRepository';
import { rebuildVisibleRows } from './rebuildVisibleRows';

/** Stores a sign-in response, so that the member and operation rows exist before the first pull. */
export function storeIdentity(
  database: LocalDatabase,
  { member, operation, serverTime }: Identity,
  deviceTimeMs: number,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await putServerRows(
      transaction,
      { member: [member], operation: [operation] },
      PROVISIONAL_GENERATION,
    );
    await rebuildVisibleRows(transaction, member.id, [member.id]);
    await updateCheckpoint(transaction, {
      serverOffsetMs: serverTime - deviceTimeMs,
    });
  });
}
