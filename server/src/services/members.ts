import {
  emailSchema,
  EMPTY_MEMBER_PROFILE,
  memberSchema,
  RefusalError,
  type Member,
} from '@swathline/domain';
import { v5 as createUuidV5 } from 'uuid';
import type { ServiceContext } from '../context';
import {
  findAccountsByEmail,
  markAccountRemoved,
  upsertInvitedAccount,
} from '../repositories/accounts';
import { deleteMemberAuthLinks } from '../repositories/authLinks';
import type { BufferedEntityStore } from '../repositories/BufferedEntityStore';
import {
  deleteMemberSessions,
  listSessionTokenHashes,
} from '../repositories/sessions';
import { runWriteTransaction } from './runWriteTransaction';

export type MemberKey = Pick<Member, 'id' | 'operationId'>;

export interface MemberPermissions extends Pick<Member, 'role'> {
  canDispatch?: boolean;
}

export interface Invitation extends MemberPermissions {
  operationId: string;
  email: string;
  name: string;
}

function saveMember(store: BufferedEntityStore, member: Partial<Member>) {
  const updatedAt = Math.max(Date.now(), member.updatedAt ?? 0);
  return store.saveRow('member', memberSchema.parse({ ...member, updatedAt }));
}

async function updateMember(
  store: BufferedEntityStore,
  memberId: string,
  changes: Partial<Member>,
): Promise<Member> {
  const [member] = await store.findRows('member', { ids: [memberId] });
  if (!member) {
    throw new RefusalError('not_found');
  }
  return saveMember(store, { ...member, ...changes });
}

/** A removed or still invited member keeps their id and profile, so their device's outbox resumes. */
async function saveInvitedMember(
  store: BufferedEntityStore,
  { operationId, name, role, canDispatch = false, ...invitation }: Invitation,
): Promise<Member> {
  const { transaction } = store;
  const email = emailSchema.parse(invitation.email);
  const accounts = await findAccountsByEmail(transaction, email);
  const active = accounts.find(account => !account.member.isRemoved);
  if (active && active.member.operationId !== operationId) {
    throw new RefusalError(
      'invalid_request',
      `${email} belongs to another operation on this server. Remove it there, or use another address.`,
    );
  }
  if (active?.passwordHash) {
    throw new RefusalError('invalid_request', `${email} is already a member.`);
  }
  const member = await saveMember(store, {
    ...EMPTY_MEMBER_PROFILE,
    // Deterministic, so a member whom a restore has lost gets the same id when invited again.
    id: createUuidV5(email, operationId),
    changeSequence: 0,
    propertyTimestamps: {},
    ...accounts.find(account => account.member.operationId === operationId)
      ?.member,
    operationId,
    name,
    role,
    canDispatch,
    isRemoved: false,
  });
  await upsertInvitedAccount(transaction, member, email);
  await deleteMemberAuthLinks(transaction, member.id);
  await deleteMemberSessions(transaction, member.id);
  return member;
}

/** `inviteMember` without the e-mail; the caller delivers a token from `createAuthLink`. */
export function addMember(
  context: ServiceContext,
  invitation: Invitation,
): Promise<Member> {
  return runWriteTransaction(context, invitation.operationId, store =>
    saveInvitedMember(store, invitation),
  );
}

export async function inviteMember(
  context: ServiceContext,
  invitation: Invitation,
): Promise<Member> {
  const invitedMember = await runWriteTransaction(
    context,
    invitation.operationId,
    async store => {
      const member = await saveInvitedMember(store, invitation);
      await context.mailQueue.enqueue(store.transaction, {
        kind: 'invitation',
        memberId: member.id,
      });
      return member;
    },
  );
  context.mailQueue.notifyWorker();
  return invitedMember;
}

export function setMemberRole(
  context: ServiceContext,
  { id, operationId }: MemberKey,
  { role, canDispatch = false }: MemberPermissions,
): Promise<Member> {
  return runWriteTransaction(context, operationId, store =>
    updateMember(store, id, { role, canDispatch }),
  );
}

/** The sessions stay, so that the member's devices receive member_removed and not session_invalid. */
export async function removeMember(
  context: ServiceContext,
  { id, operationId }: MemberKey,
): Promise<void> {
  const tokenHashes = await runWriteTransaction(
    context,
    operationId,
    async store => {
      await updateMember(store, id, { isRemoved: true });
      await markAccountRemoved(store.transaction, id);
      await deleteMemberAuthLinks(store.transaction, id);
      return listSessionTokenHashes(store.transaction, id);
    },
  );
  context.events.disconnectSessions(tokenHashes);
}
