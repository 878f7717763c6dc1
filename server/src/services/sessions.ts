import { RefusalError, type Identity, type Member } from '@swathline/domain';
import { computeSha256, generateToken } from '../auth/secrets';
import type { ServiceContext } from '../context';
import type { Database } from '../database/tables';
import type { Account } from '../repositories/accounts';
import { deletePosition } from '../repositories/positions';
import {
  deleteMemberSessions,
  deleteSession,
  findUnexpiredSession,
  insertSession,
  markSessionUsed,
  type Session,
} from '../repositories/sessions';
import { getOperation } from './operations';

const LAST_USED_RESOLUTION_MS = 60 * 60 * 1000;

/** Returns the bearer token; only its hash is stored. */
export async function createSession(
  database: Database,
  memberId: string,
): Promise<string> {
  const token = generateToken();
  await insertSession(database, computeSha256(token), memberId);
  return token;
}

export async function authenticateToken(
  database: Database,
  token: unknown,
): Promise<Session> {
  const session =
    typeof token === 'string' &&
    (await findUnexpiredSession(database, computeSha256(token)));
  if (!session) {
    throw new RefusalError('session_invalid');
  }
  if (session.member.isRemoved) {
    throw new RefusalError('member_removed');
  }
  if (Date.now() - session.lastUsedAt.getTime() > LAST_USED_RESOLUTION_MS) {
    await markSessionUsed(database, session.tokenHash);
  }
  return session;
}

export async function getIdentity(
  database: Database,
  { email, member }: Pick<Account, 'email' | 'member'>,
): Promise<Identity> {
  const operation = await getOperation(database, member.operationId);
  return { email, member, operation, serverTime: Date.now() };
}

export async function signOut(
  { database, events }: ServiceContext,
  { member, tokenHash }: Session,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    await deleteSession(transaction, tokenHash);
    await deletePosition(transaction, member);
  });
  events.disconnectSessions([tokenHash]);
}

/** Signs the member out of every device, and returns the number of sessions. */
export async function revokeSessions(
  { database, events }: ServiceContext,
  member: Pick<Member, 'id' | 'operationId'>,
): Promise<number> {
  const tokenHashes = await deleteMemberSessions(database, member.id);
  events.disconnectSessions(tokenHashes);
  await deletePosition(database, member);
  return tokenHashes.length;
}
