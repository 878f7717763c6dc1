import type { Member, Operation } from '@swathline/domain';
import { findAccountsByEmail } from '../../server/src/repositories/accounts';
import { setPasswordByLink } from '../../server/src/services/auth';
import { createAuthLink } from '../../server/src/services/authLinks';
import { addMember, inviteMember } from '../../server/src/services/members';
import {
  createOperation,
  getOperation,
} from '../../server/src/services/operations';
import { createSession } from '../../server/src/services/sessions';
import type { RunningServer } from '../../server/src/startServer';
import { MemberClient } from '../../test/support/MemberClient';
import {
  DEMO_INVITEE,
  DEMO_MEMBERS,
  DEMO_OPERATION,
  getDemoEmail,
  type DemoMemberKey,
} from './demoMembers';

export type DemoCrew = Record<
  DemoMemberKey,
  { member: Member; api: MemberClient }
>;

/** Creates the operation and its members unless they exist, and signs each member in. */
export async function seedDemoMembers(
  { context, url }: RunningServer,
  password: string,
): Promise<{ operation: Operation; crew: DemoCrew }> {
  const findAccount = async (email: string) =>
    (await findAccountsByEmail(context.database, email))[0];
  const dispatcherAccount = await findAccount(getDemoEmail('dispatcher'));
  const operation = await (dispatcherAccount
    ? getOperation(context.database, dispatcherAccount.member.operationId)
    : createOperation(context, DEMO_OPERATION));

  const entries = [];
  for (const [key, { profile = {}, ...invitation }] of Object.entries(
    DEMO_MEMBERS,
  )) {
    const email = getDemoEmail(key);
    const account = await findAccount(email);
    let member =
      account?.passwordHash && !account.member.isRemoved
        ? account.member
        : null;
    if (!member) {
      member = await addMember(context, {
        ...invitation,
        email,
        operationId: operation.id,
      });
      const token = await createAuthLink(context, 'invitation', member.id);
      await setPasswordByLink(context, 'invitation', { token, password });
    }
    const api = new MemberClient(
      url,
      await createSession(context.database, member.id),
    );
    if (!account) {
      member = await api.upsertRow('member', profile, { entityId: member.id });
    }
    entries.push([key, { member, api }]);
  }

  // The inbox is in memory, so an unused invitation is sent again on every start.
  if (!(await findAccount(DEMO_INVITEE.email))?.passwordHash) {
    await inviteMember(context, { ...DEMO_INVITEE, operationId: operation.id });
  }
  return { operation, crew: Object.fromEntries(entries) };
}
