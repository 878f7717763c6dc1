import { RefusalError } from '@swathline/domain';
import { computeSha256, generateToken } from '../auth/secrets';
import type { ServiceContext } from '../context';
import type { AuthLinkKind, Database } from '../database/tables';
import { getAccount, type Account } from '../repositories/accounts';
import {
  findUnexpiredAuthLink,
  insertAuthLink,
} from '../repositories/authLinks';

export const AUTH_LINK_LIFETIME_HOURS: Record<AuthLinkKind, number> = {
  invitation: 7 * 24,
  passwordReset: 1,
};

/** Returns the link's single-use token; only its hash is stored. */
export async function createAuthLink(
  { database }: Pick<ServiceContext, 'database'>,
  kind: AuthLinkKind,
  memberId: string,
): Promise<string> {
  const token = generateToken();
  const lifetimeMs = AUTH_LINK_LIFETIME_HOURS[kind] * 60 * 60 * 1000;
  await insertAuthLink(database, {
    tokenHash: computeSha256(token),
    kind,
    memberId,
    expiresAt: new Date(Date.now() + lifetimeMs),
  });
  return token;
}

/** Throws link_expired unless `token` is valid. Does not consume it. */
export async function getAuthLinkAccount(
  database: Database,
  kind: AuthLinkKind,
  token: string,
): Promise<Account> {
  const link = await findUnexpiredAuthLink(
    database,
    kind,
    computeSha256(token),
  );
  if (!link) {
    throw new RefusalError('link_expired');
  }
  return getAccount(database, link.memberId);
}
