import {
  RefusalError,
  type LoginRequest,
  type SessionResponse,
  type SetPasswordRequest,
} from '@swathline/domain';
import { hashPassword, verifyPassword } from '../auth/secrets';
import type { ServiceContext } from '../context';
import type { AuthLinkKind, Database } from '../database/tables';
import {
  findAccountsByEmail,
  lockAccount,
  setPasswordHash,
  type Account,
} from '../repositories/accounts';
import { deleteMemberAuthLinks } from '../repositories/authLinks';
import { deleteMemberSessions } from '../repositories/sessions';
import { getAuthLinkAccount } from './authLinks';
import { createSession, getIdentity } from './sessions';

function openSession(
  database: Database,
  verifiedAccount: Account,
): Promise<SessionResponse> {
  return database.transaction().execute(async transaction => {
    const account = await lockAccount(transaction, verifiedAccount.member.id);
    // A reset that committed during the password check invalidates that check.
    if (account.passwordHash !== verifiedAccount.passwordHash) {
      throw new RefusalError('invalid_credentials');
    }
    return {
      token: await createSession(transaction, account.member.id),
      ...(await getIdentity(transaction, account)),
    };
  });
}

export async function signIn(
  { database, rateLimiter }: ServiceContext,
  { email, password }: LoginRequest,
  ipAddress: string,
): Promise<SessionResponse> {
  const [account] = await findAccountsByEmail(database, email);
  if (!account) {
    throw new RefusalError('not_invited');
  }
  if (account.member.isRemoved) {
    throw new RefusalError('member_removed');
  }
  if (account.passwordHash === null) {
    throw new RefusalError('invitation_pending');
  }
  await rateLimiter.countSignIn(account.member.id, ipAddress);
  if (!(await verifyPassword(account.passwordHash, password))) {
    throw new RefusalError('invalid_credentials');
  }
  await rateLimiter.clearSignIns(account.member.id, ipAddress);
  return openSession(database, account);
}

/** Consumes `token`, sets the password, and ends the member's other links and all their sessions. */
export async function setPasswordByLink(
  { database, events }: ServiceContext,
  kind: AuthLinkKind,
  { token, password }: SetPasswordRequest,
): Promise<Account> {
  const account = await getAuthLinkAccount(database, kind, token);
  const memberId = account.member.id;
  const passwordHash = await hashPassword(password);
  const tokenHashes = await database
    .transaction()
    .execute(async transaction => {
      await lockAccount(transaction, memberId);
      // Checked again under the lock, so only one of several concurrent requests succeeds.
      await getAuthLinkAccount(transaction, kind, token);
      await deleteMemberAuthLinks(transaction, memberId);
      await setPasswordHash(transaction, memberId, passwordHash);
      return deleteMemberSessions(transaction, memberId);
    });
  events.disconnectSessions(tokenHashes);
  return { ...account, passwordHash };
}

/** `setPasswordByLink`, followed by a new session. */
export async function redeemAuthLink(
  context: ServiceContext,
  kind: AuthLinkKind,
  request: SetPasswordRequest,
): Promise<SessionResponse> {
  const account = await setPasswordByLink(context, kind, request);
  return openSession(context.database, account);
}

/** A member who has not accepted their invitation receives a new invitation instead. */
export async function requestPasswordReset(
  { database, mailQueue, rateLimiter }: ServiceContext,
  email: string,
): Promise<void> {
  const [account] = await findAccountsByEmail(database, email);
  if (
    account &&
    !account.member.isRemoved &&
    (await rateLimiter.countResetRequest(account.member.id))
  ) {
    await mailQueue.enqueue(database, {
      kind: account.passwordHash === null ? 'invitation' : 'passwordReset',
      memberId: account.member.id,
    });
    mailQueue.notifyWorker();
  }
}
