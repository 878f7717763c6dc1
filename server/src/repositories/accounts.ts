import type { Member } from '@swathline/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

/** A member's credentials, which are never synced, with their synced row. */
export interface Account {
  member: Member;
  email: string;
  passwordHash: string | null;
  permissionVersion: number;
}

export function selectAccounts(database: Database) {
  return database
    .selectFrom('accounts')
    .innerJoin('entities', join =>
      join
        .onRef('entities.operation_id', '=', 'accounts.operation_id')
        .onRef('entities.id', '=', 'accounts.member_id')
        .on('entities.entity', '=', 'member'),
    )
    .select([
      sql<Member>`entities.document`.as('member'),
      'email',
      'password_hash as passwordHash',
      'permission_version as permissionVersion',
    ]);
}

/** The accounts of `email` in every operation, the active one first. */
export function findAccountsByEmail(
  database: Database,
  email: string,
): Promise<Account[]> {
  return selectAccounts(database)
    .where('email', '=', email)
    .orderBy('is_removed')
    .execute();
}

export function getAccount(
  database: Database,
  memberId: string,
): Promise<Account> {
  return selectAccounts(database)
    .where('member_id', '=', memberId)
    .executeTakeFirstOrThrow();
}

/** Serializes the transactions that change a member's password, links or sessions. */
export function lockAccount(
  transaction: Database,
  memberId: string,
): Promise<Account> {
  return selectAccounts(transaction)
    .where('member_id', '=', memberId)
    .forNoKeyUpdate('accounts')
    .executeTakeFirstOrThrow();
}

export function listAccounts(
  database: Database,
  operationId: string,
): Promise<Account[]> {
  return selectAccounts(database)
    .where('accounts.operation_id', '=', operationId)
    .orderBy('email')
    .execute();
}

/** Creates the account, or reactivates it, without a password. */
export async function upsertInvitedAccount(
  database: Database,
  member: Member,
  email: string,
): Promise<void> {
  await database
    .insertInto('accounts')
    .values({ member_id: member.id, operation_id: member.operationId, email })
    .onConflict(conflict =>
      conflict
        .column('member_id')
        .doUpdateSet({ is_removed: false, password_hash: null }),
    )
    .execute();
}

function updateAccount(database: Database, memberId: string) {
  return database.updateTable('accounts').where('member_id', '=', memberId);
}

export async function setPasswordHash(
  database: Database,
  memberId: string,
  passwordHash: string,
): Promise<void> {
  await updateAccount(database, memberId)
    .set({ password_hash: passwordHash })
    .execute();
}

export async function markAccountRemoved(
  database: Database,
  memberId: string,
): Promise<void> {
  await updateAccount(database, memberId).set({ is_removed: true }).execute();
}

export async function incrementPermissionVersion(
  database: Database,
  memberId: string,
): Promise<void> {
  await updateAccount(database, memberId)
    .set({ permission_version: sql`permission_version + 1` })
    .execute();
}
