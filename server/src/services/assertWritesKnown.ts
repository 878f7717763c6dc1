import { RefusalError } from '@swathline/domain';
import { compact, uniq, without } from 'es-toolkit';
import type { Database } from '../database/tables';
import { countKnownWrites } from '../repositories/operations';
import type { Session } from '../repositories/sessions';

/** Throws server_restored when the device has seen a write that this database does not have. */
export async function assertWritesKnown(
  database: Database,
  { member, lastWrite }: Session,
  writeTokens: (string | undefined)[],
): Promise<void> {
  const olderTokens = without(uniq(compact(writeTokens)), lastWrite);
  if (
    olderTokens.length > 0 &&
    (await countKnownWrites(database, member.operationId, olderTokens)) <
      olderTokens.length
  ) {
    throw new RefusalError('server_restored');
  }
}
