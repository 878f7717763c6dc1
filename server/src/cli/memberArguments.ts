import { emailSchema, roleSchema, type Member } from '@swathline/domain';
import { Option, type Command } from 'commander';
import type { ServiceContext } from '../context';
import { findAccountsByEmail } from '../repositories/accounts';

export interface EmailOption {
  email: string;
}

export function createEmailOption(): Option {
  return new Option(
    '--email <address>',
    "the member's e-mail address",
  ).makeOptionMandatory();
}

/** Adds the options of MemberPermissions. */
export function addPermissionOptions(command: Command): Command {
  return command
    .addOption(
      new Option('--role <role>')
        .choices(roleSchema.options)
        .makeOptionMandatory(),
    )
    .option('--can-dispatch', 'let a crew lead plan and send jobs');
}

export function describeRole({ role, canDispatch }: Member): string {
  return canDispatch ? `${role} (can dispatch)` : role;
}

export async function resolveMember(
  { database }: ServiceContext,
  email: string,
): Promise<Member> {
  const [account] = await findAccountsByEmail(
    database,
    emailSchema.parse(email),
  );
  if (!account || account.member.isRemoved) {
    throw new Error(`${email} is not a member. See list-members.`);
  }
  return account.member;
}
