import { setMemberRole, type MemberPermissions } from '../../services/members';
import {
  addPermissionOptions,
  createEmailOption,
  describeRole,
  resolveMember,
  type EmailOption,
} from '../memberArguments';
import type { CommandDefinition } from '../types';

export const defineSetRole: CommandDefinition = (program, cli) =>
  addPermissionOptions(program.command('set-role'))
    .description("replace a member's role and dispatch permission")
    .addOption(createEmailOption())
    .action(async (options: EmailOption & MemberPermissions) => {
      const context = await cli.getContext();
      const member = await setMemberRole(
        context,
        await resolveMember(context, options.email),
        options,
      );
      cli.printLine(`${member.name} now has the role ${describeRole(member)}.`);
    });
