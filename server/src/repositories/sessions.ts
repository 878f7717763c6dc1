import type { Database } from '../database/tables';
import { selectAccounts, type Account } from './accounts';
import { LAST_WRITE_TOKEN } from './operations';

export interface Session extends Omit<Account, 'passwordHash'> {
  tokenHash: string;
  lastUsedAt: Date;
  /** The operation's newest write when the session was read; it lets an idle poll finish without another query. */
  lastWrite: string;
}

const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;

const getExpiryCutoff = () => new Date(Date.now() - SESSION_IDLE_TIMEOUT_MS);

export function findUnexpiredSession(
  database: Database,
  tokenHash: string,
): Promise<Session | undefined> {
  return selectAccounts(database)
    .innerJoin('sessions', 'sessions.member_id', 'accounts.member_id')
    .innerJoin('operations', 'operations.id', 'accounts.operation_id')
    .select([
      'token_hash as tokenHash',
      'last_used_at as lastUsedAt',
      LAST_WRITE_TOKEN.as('lastWrite'),
    ])
    .where('token_hash', '=', tokenHash)
    .where('last_used_at', '>', getExpiryCutoff())
    .executeTakeFirst();
}

export async function insertSession(
  database: Database,
  tokenHash: string,
  memberId: string,
): Promise<void> {
  await database
    .insertInto('sessions')
    .values({ token_hash: tokenHash, member_id: memberId })
    .execute();
}

export async function markSessionUsed(
  database: Database,
  tokenHash: string,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ last_used_at: new Date() })
    .where('token_hash', '=', tokenHash)
    .execute();
}

export async function deleteSession(
  database: Database,
  tokenHash: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('token_hash', '=', tokenHash)
    .execute();
}

export async function listSessionTokenHashes(
  database: Database,
  memberId: string,
): Promise<string[]> {
  const sessions = await database
    .selectFrom('sessions')
    .select('token_hash')
    .where('member_id', '=', memberId)
    .execute();
  return sessions.map(session => session.token_hash);
}

/** Returns the token hashes of the deleted sessions. */
export async function deleteMemberSessions(
  database: Database,
  memberId: string,
): Promise<string[]> {
  const sessions = await database
    .deleteFrom('sessions')
    .where('member_id', '=', memberId)
    .returning('token_hash')
    .execute();
  return sessions.map(session => session.token_hash);
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('last_used_at', '<=', getExpiryCutoff())
    .execute();
}
