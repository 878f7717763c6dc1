import type { Operation } from '@swathline/domain';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

export interface WriteId {
  changeSequence: number;
  nonce: string;
}

export function formatWriteToken({ changeSequence, nonce }: WriteId): string {
  return `${changeSequence}.${nonce}`;
}

/** `formatWriteToken` of an operation's newest write, in SQL. */
export const LAST_WRITE_TOKEN = sql<string>`operations.change_sequence || '.' || operations.write_nonce`;

export async function insertOperation(
  database: Database,
  id: string,
): Promise<void> {
  await database
    .insertInto('operations')
    .values({ id, change_sequence: 0, write_nonce: '' })
    .execute();
}

export async function listOperations(database: Database): Promise<Operation[]> {
  const results = await database
    .selectFrom('operations')
    .innerJoin('entities', 'entities.operation_id', 'operations.id')
    .select('document')
    .where('entity', '=', 'operation')
    .$narrowType<{ document: Operation }>()
    .execute();
  return results.map(({ document }) => document);
}

/** The row lock lasts until commit, which makes sequence order equal commit order. */
export function lockOperation(
  transaction: Database,
  operationId: string,
): Promise<WriteId> {
  return (
    transaction
      .selectFrom('operations')
      .select(['change_sequence as changeSequence', 'write_nonce as nonce'])
      // Releases the lock of an instance that becomes unreachable in mid-transaction.
      .select(
        sql`set_config('idle_in_transaction_session_timeout', '2min', true)`.as(
          'idleTimeout',
        ),
      )
      .where('id', '=', operationId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow()
  );
}

/** `write` becomes the operation's newest. `issuedWrites` are those of the same transaction that a response names. */
export async function recordWrite(
  transaction: Database,
  operationId: string,
  write: WriteId,
  issuedWrites: readonly WriteId[],
): Promise<void> {
  const tokens = uniq([...issuedWrites, write].map(formatWriteToken));
  await transaction
    .with('inserted', query =>
      query.insertInto('writes').values(
        tokens.map(token => ({
          operation_id: operationId,
          write_token: token,
        })),
      ),
    )
    .updateTable('operations')
    .set({ change_sequence: write.changeSequence, write_nonce: write.nonce })
    .where('id', '=', operationId)
    .execute();
}

export async function countKnownWrites(
  database: Database,
  operationId: string,
  writeTokens: string[],
): Promise<number> {
  const writes = await database
    .selectFrom('writes')
    .select('write_token')
    .where('operation_id', '=', operationId)
    .where('write_token', 'in', writeTokens)
    .execute();
  return writes.length;
}
