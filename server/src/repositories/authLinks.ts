import type { AuthLinkKind, Database } from '../database/tables';

interface AuthLink {
  tokenHash: string;
  kind: AuthLinkKind;
  memberId: string;
  expiresAt: Date;
}

export async function insertAuthLink(
  database: Database,
  { tokenHash, kind, memberId, expiresAt }: AuthLink,
): Promise<void> {
  await database
    .insertInto('auth_links')
    .values({
      token_hash: tokenHash,
      kind,
      member_id: memberId,
      expires_at: expiresAt,
    })
    .execute();
}

export function findUnexpiredAuthLink(
  database: Database,
  kind: AuthLinkKind,
  tokenHash: string,
): Promise<Pick<AuthLink, 'memberId'> | undefined> {
  return database
    .selectFrom('auth_links')
    .select('member_id as memberId')
    .where('token_hash', '=', tokenHash)
    .where('kind', '=', kind)
    .where('expires_at', '>', new Date())
    .executeTakeFirst();
}

export async function deleteMemberAuthLinks(
  database: Database,
  memberId: string,
): Promise<void> {
  await database
    .deleteFrom('auth_links')
    .where('member_id', '=', memberId)
    .execute();
}

export async function deleteExpiredAuthLinks(
  database: Database,
): Promise<void> {
  await database
    .deleteFrom('auth_links')
    .where('expires_at', '<=', new Date())
    .execute();
}
